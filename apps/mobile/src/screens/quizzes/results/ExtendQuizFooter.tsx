import { addHours } from 'date-fns/addHours';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { QuizMetadata } from '@netrota/core/api/quizSchemas';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { ScreenFooter } from '../../../components/screen/ScreenFooter';
import { Sheet } from '../../../components/sheets/Sheet';
import { useExtendQuiz } from '../../../hooks/queries/useQuizzes';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { getErrorText } from '../../../i18n/errorText';
import { showToast } from '../../../utils/toast';
import { InstantFields } from '../InstantFields';

const DEFAULT_EXTENSION_HOURS = 24;

function ExtensionForm({ quiz, onExtended }: { quiz: QuizMetadata; onExtended: () => void }): ReactNode {
  const { t } = useTranslation(['quizzes', 'common']);
  const [dueAt, setDueAt] = useState(addHours(quiz.dueAt, DEFAULT_EXTENSION_HOURS).toISOString());
  const extendQuiz = useExtendQuiz();
  return (
    <>
      <InstantFields
        dateLabel={t('builder.dueDate')}
        timeLabel={t('builder.dueTime')}
        value={dueAt}
        onChange={setDueAt}
      />
      {extendQuiz.error && <Notice tone="error" text={getErrorText(extendQuiz.error)} />}
      <Button
        label={t('common:save')}
        isBusy={extendQuiz.isPending}
        onPress={() =>
          extendQuiz.mutate({ params: { quizId: quiz.id }, body: { dueAt } }, { onSuccess: onExtended })
        }
      />
    </>
  );
}

export function ExtendQuizFooter({ quiz }: { quiz: QuizMetadata }): ReactNode {
  const { t } = useTranslation('quizzes');
  const sheet = useDisclosure();

  function reportExtension(): void {
    sheet.onClose();
    showToast(t('results.extended'));
  }

  return (
    <ScreenFooter>
      <Button label={t('results.extend')} variant="secondary" icon={CalendarClock} onPress={sheet.onOpen} />
      <Sheet {...sheet} title={t('results.extend')}>
        <ExtensionForm quiz={quiz} onExtended={reportExtension} />
      </Sheet>
    </ScreenFooter>
  );
}
