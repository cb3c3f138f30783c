import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';

interface ShortcutTileProps {
  icon: LucideIcon;
  color: ColorName;
  label: string;
  onPress: () => void;
}

/** Place up to three in a `<Row gap="md" align="stretch">`. */
export function ShortcutTile({ icon, color, label, onPress }: ShortcutTileProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Card gap="sm" onPress={onPress} accessibilityLabel={label} style={styles.tile}>
      <View style={[styles.circle, { backgroundColor: colors[color] }]}>
        <Icon icon={icon} color="surface" size={22} />
      </View>
      <AppText variant="label" align="center">
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', paddingHorizontal: SPACING.xs },
  circle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
