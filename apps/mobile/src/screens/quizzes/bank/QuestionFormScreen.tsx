import { CommonActions } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import type { QuestionContent, QuestionFields } from '@netrota/core/api/quizQuestions';
import { NO_CORRECT_INDEX } from '@netrota/core/domain/questions';
import type { ScreenProps } from '../../../navigation/routes';
import { QuestionEditor } from './QuestionEditor';

const DEFAULT_OPTION_COUNT = 4;

function createEmptyFields({
  subjectId = '',
  topicId = '',
  options,
}: Partial<QuestionFields>): QuestionFields {
  const emptyOptions = Array.from({ length: options?.length ?? DEFAULT_OPTION_COUNT }, () => '');
  return { subjectId, topicId, stem: '', options: emptyOptions, correctIndex: NO_CORRECT_INDEX };
}

export function QuestionFormScreen({ route, navigation }: ScreenProps<'QuestionForm'>): ReactNode {
  const { question, builderRouteKey } = route.params;
  // "Save and add another" starts a new editor, with the last question's subject, topic and option count.
  const [savedQuestions, setSavedQuestions] = useState<QuestionFields[]>([]);

  function sendToBuilder(createdQuestion: QuestionContent): void {
    if (builderRouteKey)
      navigation.dispatch({ ...CommonActions.setParams({ createdQuestion }), source: builderRouteKey });
  }

  return (
    <QuestionEditor
      key={savedQuestions.length}
      questionId={question?.id}
      initialFields={question ?? createEmptyFields(savedQuestions.at(-1) ?? route.params)}
      onCreated={sendToBuilder}
      onAddAnother={(savedFields) => setSavedQuestions([...savedQuestions, savedFields])}
    />
  );
}
