import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { QuizAssignee, QuizResults } from '@netrota/core/api/quizSchemas';
import { Avatar } from '../../../components/Avatar';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { ScreenList } from '../../../components/screen/ScreenList';
import { Sheet } from '../../../components/sheets/Sheet';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useStudentCaption } from '../../../hooks/useStudentCaption';
import { AnswerReview } from '../AnswerReview';
import { ScoreBadge } from '../ScoreBadge';

interface AssigneeListProps {
  results: QuizResults;
  /** Lists the students with an attempt, or those without one. */
  hasSubmitted: boolean;
  header: ReactNode;
}

export function AssigneeList({ results, hasSubmitted, header }: AssigneeListProps): ReactNode {
  const { t } = useTranslation('quizzes');
  const formatStudentCaption = useStudentCaption();
  const sheet = useDisclosure();
  const [selectedAssignee, setSelectedAssignee] = useState<QuizAssignee>();

  function showAnswers(assignee: QuizAssignee): void {
    setSelectedAssignee(assignee);
    sheet.onOpen();
  }

  return (
    <>
      <ScreenList
        items={results.assignees.filter(({ attempt }) => Boolean(attempt) === hasSubmitted)}
        getKey={(assignee) => assignee.id}
        renderItem={(assignee) => (
          <ListRow
            title={assignee.fullName}
            subtitle={formatStudentCaption(assignee)}
            leading={<Avatar name={assignee.fullName} />}
            trailing={assignee.attempt && <ScoreBadge score={assignee.attempt.score} />}
            onPress={hasSubmitted ? () => showAnswers(assignee) : undefined}
          />
        )}
        header={header}
        empty={<Notice text={t(hasSubmitted ? 'results.noAttempts' : 'results.noMissing')} />}
      />
      {selectedAssignee && (
        <Sheet {...sheet} title={selectedAssignee.fullName}>
          {results.questions.map((question, questionIndex) => (
            <AnswerReview
              key={question.id}
              question={question}
              questionIndex={questionIndex}
              answer={selectedAssignee.attempt?.answers[questionIndex] ?? null}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
