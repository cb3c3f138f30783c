import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { PressableScale } from '../../components/PressableScale';
import { createTint, type ColorName } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

export const CELL_RADIUS = 10;
// The space between two tiles belongs to their touch targets.
export const CELL_INSET = 1;

interface GridTileProps {
  accessibilityLabel: string;
  /** `primary` fills the tile, and any other colour tints it. */
  color?: ColorName;
  onPress: () => void;
  children: ReactNode;
}

/** A button that fills a cell of `WeekGrid`. */
export function GridTile({
  accessibilityLabel,
  color = 'neutralBar',
  onPress,
  children,
}: GridTileProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = color === 'primary' ? colors.primary : createTint(colors[color]);
  return (
    <PressableScale aria-label={accessibilityLabel} onPress={onPress} style={styles.target}>
      <View style={[styles.tile, { backgroundColor }]}>{children}</View>
    </PressableScale>
  );
}

export function EmptyGridTile(): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.tile, { backgroundColor: createTint(colors.neutralBar) }]} />;
}

interface GridTileTextProps {
  title: string;
  subtitle: string;
  color?: ColorName;
}

export function GridTileText({ title, subtitle, color }: GridTileTextProps): ReactNode {
  return (
    <View style={styles.text}>
      <AppText variant="badge" color={color} align="center" numberOfLines={2} adjustsFontSizeToFit>
        {title}
      </AppText>
      <AppText variant="tiny" color={color} align="center" numberOfLines={1} adjustsFontSizeToFit>
        {subtitle}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { flexGrow: 1 },
  tile: {
    margin: CELL_INSET,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: SPACING.xs,
    borderRadius: CELL_RADIUS,
  },
  text: { alignSelf: 'stretch' },
});
