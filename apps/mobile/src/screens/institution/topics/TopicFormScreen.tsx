import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { newTopicSchema } from '@netrota/core/api/topics';
import { SUBJECTS } from '@netrota/core/domain/curriculum';
import { DeleteButton } from '../../../components/DeleteButton';
import { FormBody } from '../../../components/forms/FormBody';
import { FormTextField } from '../../../components/forms/FormTextField';
import { SelectField } from '../../../components/forms/SelectField';
import { useFormOutcome } from '../../../components/forms/useFormOutcome';
import { StackHeader } from '../../../components/headers/StackHeader';
import { SubjectTile } from '../../../components/IconTile';
import { Screen } from '../../../components/screen/Screen';
import { useCreateTopic, useDeleteTopic, useRenameTopic } from '../../../hooks/queries/useTopics';
import { useClientId } from '../../../hooks/useClientId';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import type { ScreenProps } from '../../../navigation/routes';
import { useSubjectLabelFormatter } from './useSubjectLabelFormatter';

export function TopicFormScreen({ route }: ScreenProps<'TopicForm'>): ReactNode {
  const { t } = useTranslation('institution');
  const formatSubjectLabel = useSubjectLabelFormatter();
  const { topic } = route.params;
  const form = useSchemaForm(newTopicSchema, {
    id: useClientId(),
    subjectId: topic?.subjectId,
    name: topic?.topicName ?? '',
  });
  const { field: subjectField, fieldState: subjectState } = useController({
    control: form.control,
    name: 'subjectId',
  });
  const { discardSheet, closeForm, saveCallbacks } = useFormOutcome(form, { topic_name_taken: 'name' });
  const createTopic = useCreateTopic();
  const renameTopic = useRenameTopic();
  const deleteTopic = useDeleteTopic();

  const submitForm = form.handleSubmit((body) => {
    if (!topic) return createTopic.mutate({ body }, saveCallbacks);
    renameTopic.mutate({ params: { topicId: topic.topicId }, body: { name: body.name } }, saveCallbacks);
  });

  const deleteButton = topic && (
    <DeleteButton
      label={t('topics.delete')}
      message={t('deleteMessage', { name: topic.topicName })}
      isBusy={deleteTopic.isPending}
      onConfirm={() =>
        deleteTopic.mutate(
          { params: { topicId: topic.topicId } },
          { onSuccess: () => closeForm({ toastText: t('topics.deleted') }) },
        )
      }
    />
  );
  const header = (
    <StackHeader
      title={t(topic ? 'topics.edit' : 'topics.add')}
      subtitle={topic && formatSubjectLabel(topic.subjectId)}
      action={deleteButton}
    />
  );
  return (
    <Screen header={header}>
      <FormBody isSaving={createTopic.isPending || renameTopic.isPending} onSave={submitForm}>
        {!topic && (
          <SelectField
            label={t('topics.subject')}
            options={SUBJECTS.map(({ id }) => ({
              value: id,
              label: formatSubjectLabel(id),
              leading: <SubjectTile subjectId={id} />,
            }))}
            value={subjectField.value}
            onChange={subjectField.onChange}
            error={subjectState.error?.message}
          />
        )}
        <FormTextField form={form} name="name" label={t('topics.name')} autoCapitalize="words" />
      </FormBody>
      {discardSheet}
    </Screen>
  );
}
