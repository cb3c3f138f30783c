import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../theme/colors';
import { RADII, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

interface BadgeProps {
  label: string;
  tone: Tone | 'highlight';
  icon?: LucideIcon;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = tone === 'highlight' ? colors.highlight : colors[`${tone}Fill`];
  const color = tone === 'highlight' ? 'onHighlight' : tone;
  return (
    <Row gap="xs" justify="center" style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon icon={icon} color={color} size={14} />}
      <AppText variant="badge" color={color}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 50,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
});
