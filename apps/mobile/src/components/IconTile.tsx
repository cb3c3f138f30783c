import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createTint, type ColorName } from '../theme/colors';
import { RADII } from '../theme/metrics';
import { getSubjectAppearance } from '../theme/subjectAppearance';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';

export const ICON_TILE_SIZE = 38;

export function IconTile({ icon, color }: { icon: LucideIcon; color: ColorName }): ReactNode {
  const { colors } = useTheme();
  // Gold is too light for an icon, so it fills the tile instead.
  const isFilled = color === 'highlight';
  return (
    <View style={[styles.tile, { backgroundColor: isFilled ? colors.highlight : createTint(colors[color]) }]}>
      <Icon icon={icon} color={isFilled ? 'onHighlight' : color} />
    </View>
  );
}

export function SubjectTile({ subjectId }: { subjectId: string }): ReactNode {
  return <IconTile {...getSubjectAppearance(subjectId)} />;
}

const styles = StyleSheet.create({
  tile: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    borderRadius: RADII.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
