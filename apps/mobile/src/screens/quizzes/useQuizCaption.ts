import { useTranslation } from 'react-i18next';
import type { QuizMetadata } from '@netrota/core/api/quizSchemas';
import { formatQuizTime } from '@netrota/core/domain/quizzes';
import { useFormatter } from '../../hooks/useFormatter';
import { joinDetails } from '../../utils/joinDetails';

const NO_BREAK_SPACE = '\u00A0';

/** Returns a formatter of the line below a quiz's title: `5 soru · Son teslim: 10 Oca 21.00`. */
export function useQuizCaption(): (quiz: QuizMetadata) => string {
  const { t } = useTranslation(['quizzes', 'common']);
  const formatter = useFormatter();
  return ({ questionCount, status, opensAt, dueAt }) => {
    const time = formatQuizTime(status === 'upcoming' ? opensAt : dueAt, formatter);
    return joinDetails(
      t('common:questionCount', { count: questionCount }),
      t(`time.${status}`, { time: time.replaceAll(' ', NO_BREAK_SPACE) }),
    );
  };
}
