import ListFilter from 'lucide-react-native/icons/list-filter';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ResultSummary } from '@netrota/core/api/results';
import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/ChipGroup';
import type { Option } from '../../../components/choice';
import { Field } from '../../../components/forms/Field';
import { PillButton } from '../../../components/headers/PillButton';
import { DateRangeFields } from '../../../components/results/DateRangeFields';
import { Sheet } from '../../../components/sheets/Sheet';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { joinDetails } from '../../../utils/joinDetails';
import {
  countActiveFilters,
  filterResults,
  listPublishers,
  listResultTypes,
  type ResultFilter,
} from './resultFilter';

interface ResultFilterButtonProps {
  results: ResultSummary[];
  filter: ResultFilter;
  onChange: (filter: ResultFilter) => void;
}

export function ResultFilterButton({ results, filter, onChange }: ResultFilterButtonProps): ReactNode {
  const { t } = useTranslation(['results', 'common']);
  const sheet = useDisclosure();
  const activeCount = countActiveFilters(filter);
  const doneLabel = joinDetails(
    t('common:done'),
    t('list.examCount', { count: filterResults(results, filter).length }),
  );

  function createOptions<Value extends string>(values: Value[]): Option<Value | undefined>[] {
    return [
      { value: undefined, label: t('common:all') },
      ...values.map((value) => ({ value, label: value })),
    ];
  }

  return (
    <>
      <PillButton
        icon={ListFilter}
        label={activeCount > 0 ? t('list.activeFilters', { count: activeCount }) : t('list.filter')}
        onPress={sheet.onOpen}
      />
      <Sheet
        {...sheet}
        title={t('list.filter')}
        footer={<Button label={doneLabel} onPress={sheet.onClose} />}
      >
        <Field label={t('scope.examType')}>
          <ChipGroup
            isWrapping
            options={createOptions(listResultTypes(results))}
            value={filter.examType}
            onChange={(examType) => onChange({ ...filter, examType })}
          />
        </Field>
        <Field label={t('list.publisher')}>
          <ChipGroup
            isWrapping
            options={createOptions(listPublishers(results))}
            value={filter.publisher}
            onChange={(publisher) => onChange({ ...filter, publisher })}
          />
        </Field>
        <DateRangeFields range={filter} onChange={(range) => onChange({ ...filter, ...range })} />
      </Sheet>
    </>
  );
}
