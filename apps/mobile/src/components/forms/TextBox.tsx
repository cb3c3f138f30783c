import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { SPACING } from '../../theme/metrics';
import { FONTS, MAX_FONT_SCALE } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../Icon';
import { useFieldStyles } from './Field';

export interface TextBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  icon?: LucideIcon;
  trailing?: ReactNode;
  isInvalid?: boolean;
  /** For text that can hold mathematical symbols. */
  hasSystemFont?: boolean;
  boxStyle?: StyleProp<ViewStyle>;
}

/** A bordered text input without a visible label. Give it an `aria-label`. */
export function TextBox({
  icon,
  trailing,
  isInvalid,
  hasSystemFont,
  boxStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextBoxProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[fieldStyles.box, boxStyle, isFocused && fieldStyles.focused, isInvalid && fieldStyles.invalid]}
    >
      {icon && <Icon icon={icon} color="onSurfaceMuted" />}
      <TextInput
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.onSurfaceMuted}
        keyboardAppearance={colorScheme}
        style={[
          styles.input,
          !hasSystemFont && styles.brandFont,
          inputProps.multiline && styles.multiline,
          { color: colors.onSurface },
          style,
        ]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  // The box shows the focus, so the input needs no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  brandFont: { fontFamily: FONTS.medium, lineHeight: 22 },
  multiline: {
    minHeight: 104,
    paddingVertical: SPACING.md,
    paddingRight: SPACING.sm,
    textAlignVertical: 'top',
  },
});
