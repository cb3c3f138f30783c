import type { ReactNode } from 'react';
import { createTurkeyInstant, getTurkeyDate, getTurkeyTime } from '@netrota/core/domain/dates';
import { DateTimeField } from '../../components/forms/DateTimeField';

interface InstantFieldsProps {
  dateLabel: string;
  timeLabel: string;
  /** An ISO instant, shown in Turkey time. */
  value: string;
  onChange: (instant: string) => void;
  error?: string;
}

/** Two fields, because Android has no combined date and time picker. */
export function InstantFields({
  dateLabel,
  timeLabel,
  value,
  onChange,
  error,
}: InstantFieldsProps): ReactNode {
  const date = getTurkeyDate(new Date(value));
  const time = getTurkeyTime(new Date(value));
  return (
    <>
      <DateTimeField
        mode="date"
        label={dateLabel}
        value={date}
        error={error}
        onChange={(newDate) => onChange(createTurkeyInstant(newDate, time).toISOString())}
      />
      <DateTimeField
        mode="time"
        label={timeLabel}
        value={time}
        onChange={(newTime) => onChange(createTurkeyInstant(date, newTime).toISOString())}
      />
    </>
  );
}
