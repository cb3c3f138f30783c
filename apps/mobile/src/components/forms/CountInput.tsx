import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FONTS } from '../../theme/typography';
import { TextBox, type TextBoxProps } from './TextBox';

interface CountInputProps extends Omit<TextBoxProps, 'value' | 'onChange'> {
  'aria-label': string;
  /** `null` is an empty input. */
  value: number | null;
  onChange: (value: number | null) => void;
}

/** An input for a non-negative integer of up to three digits. */
export function CountInput({ value, onChange, boxStyle, ...boxProps }: CountInputProps): ReactNode {
  function changeText(text: string): void {
    if (/^\d*$/.test(text)) onChange(text === '' ? null : Number(text));
  }
  return (
    <TextBox
      inputMode="numeric"
      maxLength={3}
      selectTextOnFocus
      value={value?.toString() ?? ''}
      onChangeText={changeText}
      boxStyle={[styles.box, boxStyle]}
      style={styles.input}
      {...boxProps}
    />
  );
}

const styles = StyleSheet.create({
  box: { width: 64, minHeight: 46, paddingLeft: 0, paddingRight: 0 },
  input: { textAlign: 'center', fontFamily: FONTS.semiBold },
});
