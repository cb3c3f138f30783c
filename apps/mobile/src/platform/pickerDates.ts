import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { DateTimePickerProps } from '../services/platformServices';

// The system pickers show an instant in the phone's zone, so values are converted in that zone both ways.

type PickerMode = DateTimePickerProps['mode'];

interface PickerDates {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

const VALUE_PATTERNS: Record<PickerMode, string> = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function formatPickerValue(mode: PickerMode, date: Date): string {
  return format(date, VALUE_PATTERNS[mode]);
}

export function createPickerDates({
  mode,
  value,
  minimumDate,
  maximumDate,
}: DateTimePickerProps): PickerDates {
  if (mode === 'time') return { value: parseISO(`${formatPickerValue('date', new Date())}T${value}`) };
  let date = value;
  if (minimumDate && date < minimumDate) date = minimumDate;
  if (maximumDate && date > maximumDate) date = maximumDate;
  return {
    value: parseISO(`${date}T12:00`),
    minimumDate: minimumDate ? parseISO(`${minimumDate}T00:00`) : undefined,
    maximumDate: maximumDate ? parseISO(`${maximumDate}T23:59`) : undefined,
  };
}
