import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProgramTask } from '@netrota/core/api/program';
import { MAX_TASK_QUESTION_COUNT } from '@netrota/core/domain/program';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Stepper } from '../../../components/forms/Stepper';
import { Column } from '../../../components/Layout';
import type { TaskEntry } from '../../../hooks/useTaskQueue';
import { joinDetails } from '../../../utils/joinDetails';

interface TaskEntryFormProps {
  task: ProgramTask;
  onSubmit: (entry: TaskEntry) => void;
}

export function TaskEntryForm({ task, onSubmit }: TaskEntryFormProps): ReactNode {
  const { t } = useTranslation('program');
  const [solved, setSolved] = useState(task.solved ?? task.targetQuestions);
  const target = task.targetQuestions > 0 && t('task.target', { count: task.targetQuestions });
  return (
    <>
      <AppText variant="paragraph" color="onSurfaceMuted">
        {joinDetails(t(`kinds.${task.kind}`), target, task.note)}
      </AppText>
      <Stepper
        label={t('task.solved')}
        value={solved}
        min={0}
        max={MAX_TASK_QUESTION_COUNT}
        onChange={setSolved}
      />
      <Column gap="sm">
        <Button label={t('task.saveAsDone')} onPress={() => onSubmit({ isDone: true, solved })} />
        <Button
          variant="secondary"
          label={t('task.saveAsPending')}
          onPress={() => onSubmit({ isDone: false, solved })}
        />
      </Column>
    </>
  );
}
