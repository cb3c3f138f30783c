import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/forms/FormTextField';
import { MultiSelectField } from '../../../components/forms/SelectField';
import { ScreenScroll } from '../../../components/screen/ScreenScroll';
import { useSubjectTopics } from '../../../hooks/queries/useTopics';
import { useFormatter } from '../../../hooks/useFormatter';
import { showToast } from '../../../utils/toast';
import { SaveFooter } from '../SaveFooter';
import type { TopicEditor } from './useTopicEditor';

export function TopicForm({ subjectId, editor }: { subjectId: string; editor: TopicEditor }): ReactNode {
  const { t } = useTranslation(['school', 'common']);
  const { formatTopic } = useFormatter();
  const topics = useSubjectTopics(subjectId);
  const { field, fieldState } = useController({ control: editor.form.control, name: 'topicIds' });
  return (
    <>
      <ScreenScroll>
        <FormTextField
          form={editor.form}
          name="text"
          label={t('topic.text')}
          placeholder={t('topic.placeholder')}
          multiline
        />
        <MultiSelectField
          label={t('topic.curriculum')}
          hint={t('topic.curriculumHint')}
          options={topics.map((topic) => ({ value: topic.topicId, label: formatTopic(topic) }))}
          values={field.value}
          onChange={field.onChange}
          error={fieldState.error?.message}
        />
      </ScreenScroll>
      <SaveFooter
        label={t('topic.save')}
        note={t('topic.note')}
        isBusy={editor.isSaving}
        onPress={() => editor.saveTopic(() => showToast(t('common:saved')))}
      />
    </>
  );
}
