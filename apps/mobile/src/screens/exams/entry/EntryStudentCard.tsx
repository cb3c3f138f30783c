import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExamParticipant } from '@netrota/core/api/exams';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { SelectSheet } from '../../../components/sheets/SelectSheet';
import { SummaryFigure } from '../../../components/SummaryFigure';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useFormatter } from '../../../hooks/useFormatter';
import { useStudentCaption } from '../../../hooks/useStudentCaption';

interface EntryStudentCardProps {
  student: ExamParticipant;
  participants: ExamParticipant[];
  totalNet: number;
  onStudentChange: (studentId: string) => void;
}

/** The student whose result is being entered, with the live total. Pressing it selects another student. */
export function EntryStudentCard({
  student,
  participants,
  totalNet,
  onStudentChange,
}: EntryStudentCardProps): ReactNode {
  const { t } = useTranslation('exams');
  const { formatNet } = useFormatter();
  const formatStudentCaption = useStudentCaption();
  const sheet = useDisclosure();
  const options = participants.map((participant) => ({
    value: participant.studentId,
    label: participant.fullName,
    description: formatStudentCaption(participant),
  }));
  return (
    <>
      <Card variant="summary" onPress={sheet.onOpen}>
        <Row gap="md">
          <Column isFlexible>
            <Row gap="xs">
              <AppText variant="heading" color="onInverse">
                {student.fullName}
              </AppText>
              <Icon icon={ChevronsUpDown} color="onInverseMuted" size={16} />
            </Row>
            <AppText variant="caption" color="onInverseMuted">
              {formatStudentCaption(student)}
            </AppText>
          </Column>
          <SummaryFigure value={formatNet(totalNet)} label={t('entry.totalNet')} />
        </Row>
      </Card>
      <SelectSheet
        {...sheet}
        title={t('entry.changeStudent')}
        options={options}
        value={student.studentId}
        onChange={onStudentChange}
      />
    </>
  );
}
