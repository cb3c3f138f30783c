import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../components/headers/StackHeader';
import { ExamList } from './ExamList';

/** A teacher's list of exams. */
export function PublishedExamsScreen(): ReactNode {
  const { t } = useTranslation(['exams', 'common']);
  return (
    <ExamList
      header={<StackHeader title={t('common:tabs.exams')} />}
      emptyState={{ message: t('empty.teacherMessage') }}
    />
  );
}
