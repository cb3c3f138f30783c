import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { UserSummary } from '@netrota/core/api/people';
import { Row } from '../../../components/Layout';
import { ShortcutTile } from '../../../components/ShortcutTile';

export function StudentShortcuts({ student }: { student: UserSummary }): ReactNode {
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  const params = { studentId: student.id, studentName: student.fullName };
  return (
    <Row gap="md" align="stretch">
      <ShortcutTile
        icon={ChartLine}
        color="blue"
        label={t('detail.overview')}
        onPress={() => navigation.navigate('StudentOverview', params)}
      />
      <ShortcutTile
        icon={GraduationCap}
        color="violet"
        label={t('detail.reportCards')}
        onPress={() => navigation.navigate('ReportCards', params)}
      />
    </Row>
  );
}
