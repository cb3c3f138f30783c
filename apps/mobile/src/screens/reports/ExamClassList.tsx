import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ClassSummary } from '@netrota/core/api/classes';
import { IconTile } from '../../components/IconTile';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useClasses } from '../../hooks/queries/useClasses';
import { useExamParticipants } from '../../hooks/queries/useExams';
import { SheetQueryStatus } from '../program/editor/SheetQueryStatus';

interface ExamClassListProps {
  examId: string;
  onSelect: (selectedClass: ClassSummary) => void;
}

/** The user's classes that have a result in the exam. */
export function ExamClassList({ examId, onSelect }: ExamClassListProps): ReactNode {
  const { t } = useTranslation('reports');
  const classesQuery = useClasses();
  const participantsQuery = useExamParticipants(examId);
  if (!classesQuery.data) return <SheetQueryStatus query={classesQuery} />;
  if (!participantsQuery.data) return <SheetQueryStatus query={participantsQuery} />;

  const classNames = new Set(
    participantsQuery.data.items.filter((row) => row.totalNet !== null).map((row) => row.className),
  );
  const examClasses = classesQuery.data.items.filter(({ name }) => classNames.has(name));
  if (examClasses.length === 0) return <Notice text={t('errors.report_has_no_results')} />;
  return (
    <Column>
      {examClasses.map((examClass) => (
        <ListRow
          key={examClass.id}
          title={examClass.name}
          leading={<IconTile icon={Users} color="blue" />}
          onPress={() => onSelect(examClass)}
        />
      ))}
    </Column>
  );
}
