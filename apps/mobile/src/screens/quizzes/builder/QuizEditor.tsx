import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { QuestionContent, QuestionFilter } from '@netrota/core/api/quizQuestions';
import type { AssignableClass } from '@netrota/core/api/quizSchemas';
import { useDiscardGuard } from '../../../components/forms/useDiscardGuard';
import { StackHeader } from '../../../components/headers/StackHeader';
import { Screen } from '../../../components/screen/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { getErrorText } from '../../../i18n/errorText';
import { hasErrorCode } from '../../../services/RequestError';
import { showErrorToast, showToast } from '../../../utils/toast';
import { QuestionFilterBar } from '../bank/QuestionFilterBar';
import { AssignmentStep } from './AssignmentStep';
import { PreviewStep } from './PreviewStep';
import { QuestionStep } from './QuestionStep';
import { formatAssignedClasses, quizFormSchema, type QuizFormValues } from './quizForm';
import { useQuizSave } from './useQuizSave';

const STEPS = ['questions', 'assignment', 'preview'] as const;
type Step = (typeof STEPS)[number];

interface QuizEditorProps {
  /** Absent for a new quiz. */
  quizId?: string;
  classes: AssignableClass[];
  initialValues: QuizFormValues;
  initialFilter: QuestionFilter;
  /** The question that the teacher has just written. It is appended to the quiz. */
  createdQuestion?: QuestionContent;
}

export function QuizEditor({
  quizId,
  classes,
  initialValues,
  initialFilter,
  createdQuestion,
}: QuizEditorProps): ReactNode {
  const { t } = useTranslation(['quizzes', 'common']);
  const navigation = useNavigation();
  const builderRouteKey = useRoute().key;
  const [step, setStep] = useState<Step>('questions');
  const [filter, setFilter] = useState(initialFilter);
  const form = useSchemaForm(quizFormSchema, initialValues);
  const [title, assigneeIds] = useWatch({ control: form.control, name: ['title', 'assigneeIds'] });
  const { discardSheet, allowExit } = useDiscardGuard(form.formState.isDirty);
  const { saveQuiz, isSaving } = useQuizSave({ quizId, onSaved: openSavedQuiz, onError: showSaveError });

  useEffect(() => {
    if (createdQuestion)
      form.setValue('questions', [...form.getValues('questions'), createdQuestion], { shouldDirty: true });
  }, [form, createdQuestion]);

  function openSavedQuiz(savedQuizId: string): void {
    allowExit();
    showToast(t(quizId ? 'common:saved' : 'builder.assigned'));
    navigation.dispatch(StackActions.popTo('QuizResults', { quizId: savedQuizId }));
  }

  function showSaveError(error: Error): void {
    // The due time's field can be below the visible part of its step, so its error needs the toast too.
    showErrorToast(error);
    if (!hasErrorCode(error, 'invalid_due_time')) return;
    form.setError('dueAt', { message: getErrorText(error) });
    setStep('assignment');
  }

  function openQuestionForm(): void {
    navigation.navigate('QuestionForm', {
      subjectId: filter.subjectId,
      topicId: filter.topicId,
      builderRouteKey,
    });
  }

  /** Runs `onValid`, or opens the first step that has an invalid field. */
  function validateForm(onValid: (values: QuizFormValues) => void): Promise<unknown> {
    return form.handleSubmit(onValid, (errors) => setStep(errors.questions ? 'questions' : 'assignment'))();
  }

  function openStep(newStep: Step): void {
    if (newStep === 'preview') void validateForm(() => setStep('preview'));
    else setStep(newStep);
  }

  const header = (
    <>
      <StackHeader
        title={title.trim() || t(quizId ? 'edit' : 'create')}
        subtitle={formatAssignedClasses(classes, assigneeIds)}
      />
      <SegmentedControl
        options={STEPS.map((value) => ({ value, label: t(`builder.steps.${value}`) }))}
        value={step}
        onChange={openStep}
      />
      {step === 'questions' && <QuestionFilterBar filter={filter} onChange={setFilter} />}
    </>
  );
  return (
    <Screen header={header}>
      {step === 'questions' && (
        <QuestionStep
          form={form}
          filter={filter}
          onCreate={openQuestionForm}
          onContinue={() => setStep('assignment')}
        />
      )}
      {step === 'assignment' && (
        <AssignmentStep form={form} classes={classes} onContinue={() => openStep('preview')} />
      )}
      {step === 'preview' && (
        <PreviewStep
          form={form}
          submitAction={{
            label: t(quizId ? 'common:save' : 'builder.assign'),
            isBusy: isSaving,
            onPress: () => validateForm(saveQuiz),
          }}
        />
      )}
      {discardSheet}
    </Screen>
  );
}
