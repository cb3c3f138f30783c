import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useFormatter, useLocale } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useTurkeyClock';
import type { DateTimePickerProps } from '../../services/platformServices';
import { useTheme } from '../../theme/useTheme';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { Field, type FieldProps } from './Field';
import { PickerBox } from './PickerBox';

const DEFAULT_TIME = '09:00';

interface DateTimeFieldProps
  extends FieldProps, Pick<DateTimePickerProps, 'mode' | 'minimumDate' | 'maximumDate' | 'onChange'> {
  /** `YYYY-MM-DD` in date mode, `HH:mm` in time mode. */
  value: string | undefined;
  /** Makes the value optional: a button beside the field clears it. */
  onClear?: () => void;
}

/** On iOS the picker opens inline below the field, so give the field the full width. */
export function DateTimeField({
  label,
  hint,
  error,
  value,
  onClear,
  ...pickerProps
}: DateTimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { formatDate, formatTime } = useFormatter();
  const { colorScheme } = useTheme();
  const locale = useLocale();
  const today = useToday();
  const picker = useDisclosure();
  const isDate = pickerProps.mode === 'date';
  const formatValue = isDate ? (date: string) => formatDate(date, 'long') : formatTime;
  return (
    <Field label={label} hint={hint} error={error}>
      <Row gap="sm">
        <Column isFlexible>
          <PickerBox
            label={label}
            error={error}
            text={value ? formatValue(value) : ''}
            icon={isDate ? Calendar : Clock}
            onPress={picker.isOpen ? picker.onClose : picker.onOpen}
          />
        </Column>
        {onClear && value ? (
          <IconButton
            variant="muted"
            icon={X}
            accessibilityLabel={t('clearField', { label })}
            onPress={onClear}
          />
        ) : null}
      </Row>
      {picker.isOpen && (
        <DateTimePicker
          {...pickerProps}
          value={value || (isDate ? today : DEFAULT_TIME)}
          accessibilityLabel={label}
          locale={locale}
          colorScheme={colorScheme}
          onClose={picker.onClose}
        />
      )}
    </Field>
  );
}
