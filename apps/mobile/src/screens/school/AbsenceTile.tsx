import type { SchoolStudentSummary } from '@netrota/core/api/school';
import { useNavigation } from '@react-navigation/native';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatTile } from '../../components/StatTile';

export function AbsenceTile({ summary }: { summary: SchoolStudentSummary }): ReactNode {
  const { t } = useTranslation('school');
  const navigation = useNavigation();
  return (
    <StatTile
      icon={UserX}
      color="error"
      value={t('lessonCount', { count: summary.absentCount })}
      label={t('segments.absences')}
      onPress={() => navigation.navigate('School', { segment: 'absences' })}
    />
  );
}
