import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { PressableScale } from '../PressableScale';
import { useFieldStyles, type FieldProps } from './Field';

interface PickerBoxProps extends FieldProps {
  /** The selected value as text; empty when nothing is selected. */
  text: string;
  placeholder?: string;
  icon: LucideIcon;
  onPress: () => void;
}

/** A field-shaped button that opens a picker. */
export function PickerBox({ label, error, text, placeholder, icon, onPress }: PickerBoxProps): ReactNode {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const shownText = text || (placeholder ?? t('select'));

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <PressableScale
      aria-label={`${label}: ${shownText}`}
      onPress={openPicker}
      style={[fieldStyles.box, styles.box, error ? fieldStyles.invalid : null]}
    >
      <AppText variant="paragraph" color={text ? 'onSurface' : 'onSurfaceMuted'} numberOfLines={2} isFlexible>
        {shownText}
      </AppText>
      <Icon icon={icon} color="onSurfaceMuted" />
    </PressableScale>
  );
}

const styles = StyleSheet.create({ box: { paddingRight: SPACING.md, paddingVertical: SPACING.xs } });
