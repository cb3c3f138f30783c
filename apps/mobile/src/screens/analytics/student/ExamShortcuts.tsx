import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/Layout';
import { ShortcutTile } from '../../../components/ShortcutTile';
import type { StudentParams } from '../screens';

const SHORTCUTS = [
  { segment: 'results', icon: ClipboardList, color: 'violet' },
  { segment: 'progress', icon: ChartLine, color: 'blue' },
  { segment: 'strengthMap', icon: LayoutGrid, color: 'teal' },
] as const;

export function ExamShortcuts({ student }: { student: StudentParams }): ReactNode {
  const { t } = useTranslation('results');
  const navigation = useNavigation();
  return (
    <Row gap="md" align="stretch">
      {SHORTCUTS.map(({ segment, ...appearance }) => (
        <ShortcutTile
          key={segment}
          {...appearance}
          label={t(`segments.${segment}`)}
          onPress={() => navigation.navigate('StudentExams', { ...student, segment })}
        />
      ))}
    </Row>
  );
}
