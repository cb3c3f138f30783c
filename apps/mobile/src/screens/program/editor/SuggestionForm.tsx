import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listWeekDates } from '@netrota/core/domain/dates';
import { getStudyItemName } from '@netrota/core/domain/priorities';
import { DEFAULT_DAILY_QUESTION_COUNTS, suggestTasks } from '@netrota/core/domain/programSuggestion';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Stepper } from '../../../components/forms/Stepper';
import { Notice } from '../../../components/Notice';
import { usePriorities } from '../../../hooks/queries/usePriorities';
import { useLocale } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useTurkeyClock';
import { DaysField } from './DaysField';
import { replaceUnfinishedTasks } from './draftTasks';
import { SheetQueryStatus } from './SheetQueryStatus';
import type { DraftProps } from './useProgramDraft';

const DAILY_QUESTION_RANGE = { min: 10, max: 500, step: 10 };

export function SuggestionForm({ program, tasks, onChange }: DraftProps): ReactNode {
  const { t } = useTranslation('program');
  const locale = useLocale();
  const today = useToday();
  const prioritiesQuery = usePriorities(program.studentId);
  const [days, setDays] = useState(listWeekDates(program.weekStart).filter((day) => day >= today));
  const [dailyQuestionCount, setDailyQuestionCount] = useState(
    DEFAULT_DAILY_QUESTION_COUNTS[program.examTrack ?? 'LGS'],
  );

  const priorities = prioritiesQuery.data?.items;
  if (!priorities) return <SheetQueryStatus query={prioritiesQuery} />;
  if (priorities.length === 0) return <Notice text={t('suggestion.noPriorities')} />;

  const suggestedTasks = suggestTasks(priorities, days, dailyQuestionCount);
  const itemNames = suggestedTasks
    .filter((task) => task.kind === 'study')
    .map((task) => getStudyItemName(task, locale));
  return (
    <>
      <Card variant="highlight" gap="xs">
        <AppText variant="caption">{t('suggestion.message')}</AppText>
        {itemNames.map((name, index) => (
          <AppText key={index} variant="label">{`${index + 1}. ${name}`}</AppText>
        ))}
      </Card>
      <Stepper
        {...DAILY_QUESTION_RANGE}
        label={t('suggestion.dailyQuestions')}
        value={dailyQuestionCount}
        onChange={setDailyQuestionCount}
      />
      <DaysField
        weekStart={program.weekStart}
        hint={t('suggestion.daysHint')}
        days={days}
        onChange={setDays}
      />
      <Button
        icon={Sparkles}
        label={t('suggestion.submit')}
        isDisabled={days.length === 0}
        onPress={() => onChange(replaceUnfinishedTasks(tasks, days, suggestedTasks))}
      />
    </>
  );
}
