import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportScope } from '@netrota/core/api/results';
import type { ExamType } from '@netrota/core/domain/curriculum';
import { MAX_LAST_EXAM_COUNT } from '@netrota/core/domain/trend';
import { useDisclosure } from '../../hooks/useDisclosure';
import { joinDetails } from '../../utils/joinDetails';
import { Button } from '../Button';
import { ChipGroup } from '../ChipGroup';
import { Field } from '../forms/Field';
import { Stepper } from '../forms/Stepper';
import { PillButton } from '../headers/PillButton';
import { SegmentedControl } from '../SegmentedControl';
import { Sheet } from '../sheets/Sheet';
import { DateRangeFields } from './DateRangeFields';

export const DEFAULT_LAST_EXAM_COUNT = 10;
const EXAM_COUNT_PRESETS = [3, 5, 10, 20];

interface ScopeSelectorProps {
  scope: ReportScope;
  examTypes: ExamType[];
  onChange: (scope: ReportScope) => void;
}

function ScopeForm({ scope, examTypes, onChange }: ScopeSelectorProps): ReactNode {
  const { t } = useTranslation(['results', 'common']);
  const [draft, setDraft] = useState(scope);
  const { examType, lastExamCount } = draft;
  const setExamCount = (count?: number): void => setDraft({ examType, lastExamCount: count });
  return (
    <>
      {examTypes.length > 1 && (
        <Field label={t('scope.examType')}>
          <ChipGroup
            isWrapping
            options={examTypes.map((value) => ({ value, label: value }))}
            value={examType}
            onChange={(value) => setDraft({ ...draft, examType: value })}
          />
        </Field>
      )}
      <SegmentedControl
        options={[
          { value: false, label: t('scope.lastExams') },
          { value: true, label: t('scope.dateRange') },
        ]}
        value={lastExamCount === undefined}
        onChange={(isDateRange) => setExamCount(isDateRange ? undefined : DEFAULT_LAST_EXAM_COUNT)}
      />
      {lastExamCount === undefined ? (
        <DateRangeFields range={draft} onChange={(range) => setDraft({ examType, ...range })} />
      ) : (
        <>
          <Stepper
            label={t('scope.examCount')}
            value={lastExamCount}
            min={1}
            max={MAX_LAST_EXAM_COUNT}
            onChange={setExamCount}
          />
          <ChipGroup
            isWrapping
            options={EXAM_COUNT_PRESETS.map((count) => ({
              value: count,
              label: t('scope.lastCount', { count }),
            }))}
            value={lastExamCount}
            onChange={setExamCount}
          />
        </>
      )}
      <Button label={t('common:apply')} onPress={() => onChange(draft)} />
    </>
  );
}

/** The header control that chooses a report's exam type, and its last N exams or date range. */
export function ScopeSelector({ scope, examTypes, onChange }: ScopeSelectorProps): ReactNode {
  const { t } = useTranslation('results');
  const sheet = useDisclosure();
  const label = joinDetails(
    scope.examType,
    scope.lastExamCount ? t('scope.lastCount', { count: scope.lastExamCount }) : t('scope.dates'),
  );

  function applyScope(newScope: ReportScope): void {
    sheet.onClose();
    onChange(newScope);
  }

  return (
    <>
      <PillButton label={label} accessibilityLabel={`${t('scope.title')}: ${label}`} onPress={sheet.onOpen} />
      <Sheet {...sheet} title={t('scope.title')}>
        <ScopeForm scope={scope} examTypes={examTypes} onChange={applyScope} />
      </Sheet>
    </>
  );
}
