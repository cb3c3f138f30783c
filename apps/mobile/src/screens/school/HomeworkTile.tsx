import type { SchoolStudentSummary } from '@netrota/core/api/school';
import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatTile } from '../../components/StatTile';

export function HomeworkTile({ summary }: { summary: SchoolStudentSummary }): ReactNode {
  const { t } = useTranslation('school');
  const navigation = useNavigation();
  return (
    <StatTile
      icon={NotebookPen}
      color="amber"
      value={String(summary.pendingHomeworkCount)}
      label={t('homework.pending')}
      onPress={() => navigation.navigate('School', { segment: 'homework' })}
    />
  );
}
