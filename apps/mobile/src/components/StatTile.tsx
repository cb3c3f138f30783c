import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Layout';

interface StatTileProps {
  icon: LucideIcon;
  color: ColorName;
  value: string;
  label: string;
  onPress?: () => void;
}

/** Place two in a `<Row gap="md" align="stretch">`. */
export function StatTile({ icon, color, value, label, onPress }: StatTileProps): ReactNode {
  const isCompact = useIsCompactLayout();
  return (
    <Card gap="md" onPress={onPress} accessibilityLabel={`${label}: ${value}`} style={styles.tile}>
      {!isCompact && <IconTile icon={icon} color={color} />}
      <Column isFlexible>
        <Row gap="sm">
          {isCompact && <Icon icon={icon} color={color} />}
          <AppText variant="heading">{value}</AppText>
        </Row>
        <AppText variant="caption">{label}</AppText>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.md,
  },
});
