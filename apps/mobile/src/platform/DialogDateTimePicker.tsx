import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import type { DateTimePickerProps } from '../services/platformServices';
import { showErrorToast } from '../utils/toast';
import { createPickerDates, formatPickerValue } from './pickerDates';

const MONDAY = 1;

/** Shows Android's system dialog while it is mounted. */
export function DialogDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { mode, onChange, onClose } = props;

  // An effect event, because opening the dialog again after a render would reset the user's selection.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...createPickerDates(props),
      mode,
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, date) => {
        onChange(formatPickerValue(mode, date));
        onClose();
      },
      onDismiss: onClose,
      onError: (error) => {
        showErrorToast(error);
        onClose();
      },
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
