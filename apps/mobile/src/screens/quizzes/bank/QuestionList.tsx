import Library from 'lucide-react-native/icons/library';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import type { Question, QuestionFilter } from '@netrota/core/api/quizQuestions';
import { ScreenList } from '../../../components/screen/ScreenList';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryView } from '../../../components/states/QueryView';
import { useQuestions } from '../../../hooks/queries/useQuestions';

const FILTER_DEBOUNCE_MS = 250;

interface QuestionListProps {
  filter: QuestionFilter;
  renderQuestion: (question: Question) => ReactNode;
  onCreate: () => void;
  /** Shown above the questions, unless there are none. */
  header?: ReactNode;
}

export function QuestionList({ filter, renderQuestion, onCreate, header }: QuestionListProps): ReactNode {
  const { t } = useTranslation('quizzes');
  const [search] = useDebounce(filter.search, FILTER_DEBOUNCE_MS);
  const questionsQuery = useQuestions({ ...filter, search });
  const emptyContent =
    search || filter.subjectId
      ? { icon: SearchX, title: t('bank.noMatchTitle'), message: t('bank.noMatchMessage') }
      : { icon: Library, title: t('bank.emptyTitle'), message: t('bank.emptyMessage') };
  return (
    <QueryView query={questionsQuery} skeleton={['rows']}>
      {(questions) => (
        <ScreenList
          // A new filter starts at the top of the list.
          key={[filter.subjectId, filter.topicId, search].join()}
          items={questions}
          layout="cards"
          getKey={(question) => question.id}
          renderItem={renderQuestion}
          header={questions.length > 0 && header}
          empty={
            <EmptyState
              {...emptyContent}
              action={{ label: t('question.create'), icon: Plus, onPress: onCreate }}
            />
          }
        />
      )}
    </QueryView>
  );
}
