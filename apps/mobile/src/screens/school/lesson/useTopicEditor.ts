import type { LessonDetail } from '@netrota/core/api/schoolLessons';
import { coveredTopicInputSchema, type CoveredTopicInput } from '@netrota/core/api/schoolTopics';
import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useSaveCoveredTopic } from '../../../hooks/queries/useLessons';
import { useSchemaForm } from '../../../hooks/useSchemaForm';

export interface TopicEditor {
  form: UseFormReturn<CoveredTopicInput>;
  isDirty: boolean;
  isSaving: boolean;
  /** Saves the form if it has changes, and then calls `onSaved`. */
  saveTopic: (onSaved: () => void) => Promise<void>;
}

export function useTopicEditor(
  { slotId, date, coveredTopic }: LessonDetail,
  onInvalid: () => void,
): TopicEditor {
  const form = useSchemaForm(coveredTopicInputSchema, coveredTopic);
  const { isDirty } = form.formState;
  const saveCoveredTopic = useSaveCoveredTopic();

  // The screen opens from the cache, so newer values can arrive after the form is created.
  useEffect(() => {
    if (!form.formState.isDirty) form.reset(coveredTopic);
  }, [form, coveredTopic]);

  function saveValues(values: CoveredTopicInput, onSaved: () => void): void {
    if (!isDirty) return onSaved();
    const onSuccess = (): void => {
      form.reset(values);
      onSaved();
    };
    saveCoveredTopic.mutate({ params: { slotId, date }, body: values }, { onSuccess });
  }

  return {
    form,
    isDirty,
    isSaving: saveCoveredTopic.isPending,
    saveTopic: (onSaved) => form.handleSubmit((values) => saveValues(values, onSaved), onInvalid)(),
  };
}
