import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyQuestion } from '@netrota/core/domain/answerKey';
import { AppText } from '../../components/AppText';

/** One line for each cancelled question. */
export function CancellationNotes({
  questions,
}: {
  questions: Pick<KeyQuestion, 'number' | 'cancellation'>[];
}): ReactNode {
  const { t } = useTranslation('answerKeys');
  return questions.map(
    ({ number, cancellation }) =>
      cancellation && (
        <AppText key={number} variant="label" color="warning">
          {`${t('question', { number })}: ${t(`cancellations.${cancellation}`)}`}
        </AppText>
      ),
  );
}
