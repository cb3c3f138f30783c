import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../forms/DateTimeField';

export interface DateRange {
  startDate?: string;
  endDate?: string;
}

interface DateRangeFieldsProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

/** Two optional bounds. Choosing one that crosses the other clears the other. */
export function DateRangeFields({
  range: { startDate, endDate },
  onChange,
}: DateRangeFieldsProps): ReactNode {
  const { t } = useTranslation('results');
  return (
    <>
      <DateTimeField
        mode="date"
        label={t('scope.startDate')}
        value={startDate}
        onChange={(date) =>
          onChange({ startDate: date, endDate: endDate && endDate >= date ? endDate : undefined })
        }
        onClear={() => onChange({ startDate: undefined, endDate })}
      />
      <DateTimeField
        mode="date"
        label={t('scope.endDate')}
        value={endDate}
        onChange={(date) =>
          onChange({ startDate: startDate && startDate <= date ? startDate : undefined, endDate: date })
        }
        onClear={() => onChange({ startDate, endDate: undefined })}
      />
    </>
  );
}
