import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ProgramTask } from '@netrota/core/api/program';
import type { TaskTotals } from '@netrota/core/domain/program';
import { useTaskTotals } from '../../../hooks/useTaskQueue';
import { RADII } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { DayTile } from '../../../components/DayTile';

const MARK_SIZE = 12;
const MARK_PROPS = { size: MARK_SIZE, strokeWidth: 4 };

function StatusMark({ totals, isSelected }: { totals: TaskTotals; isSelected: boolean }): ReactNode {
  const { colors } = useTheme();
  const getColor = (color: string): string => (isSelected ? colors.onPrimaryAccent : color);
  if (totals.taskCount === 0) return null;
  if (totals.doneCount === totals.taskCount)
    return <Check {...MARK_PROPS} color={getColor(colors.successBar)} />;
  if (totals.missedCount > 0) return <X {...MARK_PROPS} color={getColor(colors.errorBar)} />;
  return <View style={[styles.dot, { backgroundColor: getColor(colors.outline) }]} />;
}

interface DayStatusTileProps {
  day: string;
  tasks: ProgramTask[];
  isSelected: boolean;
  onPress: () => void;
}

export function DayStatusTile({ tasks, ...tileProps }: DayStatusTileProps): ReactNode {
  const { t } = useTranslation('program');
  const totals = useTaskTotals(tasks);
  return (
    <DayTile
      {...tileProps}
      role="radio"
      description={totals.taskCount > 0 ? t('dayCompletion', { ...totals }) : t('noTasksOnDay')}
    >
      <View aria-hidden style={styles.mark}>
        <StatusMark totals={totals} isSelected={tileProps.isSelected} />
      </View>
    </DayTile>
  );
}

const styles = StyleSheet.create({
  mark: { height: MARK_SIZE, justifyContent: 'center' },
  dot: { width: MARK_SIZE / 2, height: MARK_SIZE / 2, borderRadius: RADII.pill },
});
