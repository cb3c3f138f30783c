import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../../../components/forms/Field';
import { toggleItem } from '../../../utils/toggleItem';
import { DayRow, DayTile } from '../../../components/DayTile';

interface DaysFieldProps {
  weekStart: string;
  hint: string;
  days: string[];
  /** Receives the days in ascending order. */
  onChange: (days: string[]) => void;
}

export function DaysField({ weekStart, hint, days, onChange }: DaysFieldProps): ReactNode {
  const { t } = useTranslation('program');
  return (
    <Field
      label={t('editor.days')}
      hint={hint}
      error={days.length === 0 ? t('editor.daysRequired') : undefined}
    >
      <DayRow
        role="group"
        weekStart={weekStart}
        renderDay={(day) => (
          <DayTile
            key={day}
            role="checkbox"
            day={day}
            isSelected={days.includes(day)}
            onPress={() => onChange(toggleItem(days, day).sort())}
          />
        )}
      />
    </Field>
  );
}
