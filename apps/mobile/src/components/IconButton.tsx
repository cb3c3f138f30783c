import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { MIN_TOUCH_SIZE, RADII } from '../theme/metrics';
import { createStyleHook, useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => unknown;
  variant?: 'surface' | 'primary' | 'muted' | 'plain';
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'surface',
  isBusy = false,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = variant === 'primary' ? 'onPrimary' : 'onSurface';
  return (
    <PressableScale
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon icon={icon} color={color} size={22} />
      )}
    </PressableScale>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  surface: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.divider },
  primary: { backgroundColor: colors.primary },
  muted: { backgroundColor: colors.surfaceMuted },
  plain: {},
}));
