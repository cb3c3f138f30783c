import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { PressableScale } from '../PressableScale';

interface PillButtonProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  accessibilityLabel?: string;
}

/** A header control that shows the current filter or scope and opens its sheet. */
export function PillButton({
  label,
  onPress,
  icon = ChevronDown,
  accessibilityLabel = label,
}: PillButtonProps): ReactNode {
  const styles = usePillStyles();
  return (
    <PressableScale aria-label={accessibilityLabel} onPress={onPress} style={[styles.pill, styles.padded]}>
      <AppText variant="label" numberOfLines={1}>
        {label}
      </AppText>
      <Icon icon={icon} size={16} />
    </PressableScale>
  );
}

export const usePillStyles = createStyleHook((colors) => ({
  pill: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  padded: { gap: SPACING.sm, paddingHorizontal: 14 },
}));
