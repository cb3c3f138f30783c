import NativeDateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../components/Button';
import { Column } from '../components/Layout';
import type { DateTimePickerProps } from '../services/platformServices';
import { useTheme } from '../theme/useTheme';
import { createPickerDates, formatPickerValue } from './pickerDates';

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });

/** The iOS calendar or time wheels, below the field. */
export function InlineDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { mode, locale, colorScheme, accessibilityLabel, onChange, onClose } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dates = createPickerDates(props);

  // The picker reports no event for its initial selection, which an empty field must be able to take.
  function confirmSelection(): void {
    onChange(formatPickerValue(mode, dates.value));
    onClose();
  }

  return (
    <Column gap="sm">
      <NativeDateTimePicker
        {...dates}
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        // British English has the 24-hour clock and the Monday week start that the rest of the app uses.
        locale={locale === 'en' ? 'en-GB' : locale}
        themeVariant={colorScheme}
        accentColor={colors.primary}
        accessibilityLabel={accessibilityLabel}
        style={styles.picker}
        onValueChange={(_event, date) => onChange(formatPickerValue(mode, date))}
      />
      <Button variant="secondary" isCompact label={t('done')} onPress={confirmSelection} />
    </Column>
  );
}
