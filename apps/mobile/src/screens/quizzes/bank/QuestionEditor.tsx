import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  questionFieldsSchema,
  type QuestionContent,
  type QuestionFields,
} from '@netrota/core/api/quizQuestions';
import { Button } from '../../../components/Button';
import { DeleteButton } from '../../../components/DeleteButton';
import { FormTextField } from '../../../components/forms/FormTextField';
import { useDiscardGuard } from '../../../components/forms/useDiscardGuard';
import { StackHeader } from '../../../components/headers/StackHeader';
import { Column, Row } from '../../../components/Layout';
import { Screen } from '../../../components/screen/Screen';
import { ScreenFooter } from '../../../components/screen/ScreenFooter';
import { ScreenScroll } from '../../../components/screen/ScreenScroll';
import { useCreateQuestion, useDeleteQuestion, useUpdateQuestion } from '../../../hooks/queries/useQuestions';
import { useClientId } from '../../../hooks/useClientId';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { showToast } from '../../../utils/toast';
import { CurriculumFields } from './CurriculumFields';
import { OptionsField } from './OptionsField';

interface QuestionEditorProps {
  /** Absent for a new question. */
  questionId?: string;
  initialFields: QuestionFields;
  onCreated: (question: QuestionContent) => void;
  onAddAnother: (savedFields: QuestionFields) => void;
}

export function QuestionEditor({
  questionId,
  initialFields,
  onCreated,
  onAddAnother,
}: QuestionEditorProps): ReactNode {
  const { t } = useTranslation(['quizzes', 'common']);
  const navigation = useNavigation();
  const newQuestionId = useClientId();
  const form = useSchemaForm(questionFieldsSchema, initialFields);
  const { discardSheet, allowExit } = useDiscardGuard(form.formState.isDirty);
  const createQuestion = useCreateQuestion();
  const updateQuestion = useUpdateQuestion();
  const deleteQuestion = useDeleteQuestion();
  const isSaving = createQuestion.isPending || updateQuestion.isPending;

  function closeEditor(): void {
    allowExit();
    navigation.goBack();
  }

  function saveQuestion(fields: QuestionFields, onSaved: (savedFields: QuestionFields) => void): void {
    const newQuestion = { ...fields, id: newQuestionId };
    function onSuccess(): void {
      showToast(t('question.saved'));
      if (!questionId) onCreated(newQuestion);
      onSaved(fields);
    }
    if (questionId) updateQuestion.mutate({ params: { questionId }, body: fields }, { onSuccess });
    else createQuestion.mutate({ body: newQuestion }, { onSuccess });
  }

  function reportDeletion(): void {
    showToast(t('question.deleted'));
    closeEditor();
  }

  const deleteButton = questionId !== undefined && (
    <DeleteButton
      label={t('question.delete')}
      message={t('question.deleteMessage')}
      isBusy={deleteQuestion.isPending}
      onConfirm={() => deleteQuestion.mutate({ params: { questionId } }, { onSuccess: reportDeletion })}
    />
  );
  return (
    <Screen
      header={
        <StackHeader title={t(questionId ? 'question.edit' : 'question.create')} action={deleteButton} />
      }
    >
      <ScreenScroll>
        <CurriculumFields form={form} />
        <FormTextField form={form} name="stem" label={t('question.stem')} multiline hasSystemFont />
        <OptionsField form={form} />
      </ScreenScroll>
      <ScreenFooter note={questionId && t('question.editNote')}>
        <Row gap="sm" align="stretch">
          {!questionId && (
            <Column isFlexible>
              <Button
                label={t('question.saveAndAdd')}
                variant="secondary"
                isDisabled={isSaving}
                onPress={form.handleSubmit((fields) => saveQuestion(fields, onAddAnother))}
              />
            </Column>
          )}
          <Column isFlexible={Boolean(questionId)}>
            <Button
              label={t('common:save')}
              isBusy={isSaving}
              onPress={form.handleSubmit((fields) => saveQuestion(fields, closeEditor))}
            />
          </Column>
        </Row>
      </ScreenFooter>
      {discardSheet}
    </Screen>
  );
}
