import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADII } from '../theme/metrics';
import { createStyleHook } from '../theme/useTheme';
import { AppText } from './AppText';

interface AvatarProps {
  name: string;
  variant?: 'muted' | 'primary';
  isLarge?: boolean;
}

function getInitials(name: string): string {
  const initials = name.split(/\s+/, 2).map(([firstCharacter]) => firstCharacter);
  return initials.join('').toLocaleUpperCase('tr');
}

export function Avatar({ name, variant = 'muted', isLarge }: AvatarProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, styles[variant], isLarge && styles.large]}>
      <AppText
        variant={isLarge ? 'title' : 'label'}
        color={variant === 'primary' ? 'onPrimary' : 'onSurface'}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  avatar: { width: 36, height: 36, borderRadius: RADII.pill, alignItems: 'center', justifyContent: 'center' },
  large: { width: 64, height: 64 },
  muted: { backgroundColor: colors.surfaceMuted },
  primary: { backgroundColor: colors.primary },
}));
