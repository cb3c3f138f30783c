import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '../theme/colors';
import { MAX_FONT_SCALE, TEXT_VARIANTS, type TextVariant } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to `onSurfaceMuted` for a caption and to `onSurface` otherwise. */
  color?: ColorName;
  align?: 'center' | 'right';
  /** Takes the free width of its row. */
  isFlexible?: boolean;
}

export function AppText({
  variant = 'body',
  color,
  align,
  isFlexible,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  const defaultColor = variant === 'caption' ? 'onSurfaceMuted' : 'onSurface';
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color ?? defaultColor], textAlign: align },
        isFlexible ? styles.flexible : styles.shrinkable,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ flexible: { flex: 1 }, shrinkable: { flexShrink: 1 } });
