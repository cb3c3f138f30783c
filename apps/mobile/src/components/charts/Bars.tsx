import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { RADII } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

// The bars are decorative: the text beside them states their values.

interface StackedBarProps {
  segments: { value: number; color: ColorName }[];
  height?: number;
}

export function StackedBar({ segments, height = 8 }: StackedBarProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.track, { height }]}>
      {segments
        .filter(({ value }) => value > 0)
        .map(({ value, color }) => (
          <View key={color} style={{ flex: value, backgroundColor: colors[color] }} />
        ))}
    </View>
  );
}

export function ProgressBar({ percent, color }: { percent: number; color: ColorName }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
      <View style={{ width: `${Math.max(0, percent)}%`, backgroundColor: colors[color] }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, flexDirection: 'row', gap: 2, borderRadius: RADII.pill, overflow: 'hidden' },
});
