import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Exam, ExamParticipant } from '@netrota/core/api/exams';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import { useFormatter } from '../../../hooks/useFormatter';
import { useStudentCaption } from '../../../hooks/useStudentCaption';
import { useUser } from '../../../hooks/useUser';

export function ParticipantRow({
  exam,
  participant,
}: {
  exam: Exam;
  participant: ExamParticipant;
}): ReactNode {
  const { t } = useTranslation('results');
  const { formatNet } = useFormatter();
  const formatStudentCaption = useStudentCaption();
  const navigation = useNavigation();
  const isAdmin = useUser().role === 'admin';
  const { studentId, fullName, totalNet, isPartial } = participant;

  function openResult(): void {
    if (isAdmin) navigation.navigate('ResultEntry', { exam, studentId });
    else navigation.navigate('ExamDetail', { examId: exam.id, studentId, studentName: fullName });
  }

  return (
    <ListRow
      title={fullName}
      subtitle={formatStudentCaption(participant)}
      leading={<Avatar name={fullName} />}
      badge={isPartial && <Badge tone="warning" label={t('partial')} />}
      trailing={totalNet !== null && <AppText variant="heading">{formatNet(totalNet)}</AppText>}
      onPress={isAdmin || totalNet !== null ? openResult : undefined}
    />
  );
}
