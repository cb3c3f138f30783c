import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DAILY_QUESTION_LIMIT } from '@netrota/core/domain/coach';
import { AppText } from '../../components/AppText';
import { usePillStyles } from '../../components/headers/PillButton';
import { TabHeader } from '../../components/headers/TabHeader';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/screen/Screen';
import { QueryView } from '../../components/states/QueryView';
import { useCoachMessages, useCoachStatus } from '../../hooks/queries/useCoach';
import { useToday } from '../../hooks/useTurkeyClock';
import { Chat } from './Chat';
import { CoachNotConfigured } from './CoachNotConfigured';

function QuestionCounter({ questionCount }: { questionCount: number }): ReactNode {
  const { t } = useTranslation('coach');
  const { pill, padded } = usePillStyles();
  const values = { count: questionCount, limit: DAILY_QUESTION_LIMIT };
  const color = questionCount >= DAILY_QUESTION_LIMIT ? 'error' : 'onSurface';
  return (
    <View accessible role="status" aria-label={t('counterLabel', values)} style={[pill, padded]}>
      <Icon icon={MessageCircle} color={color} size={16} />
      <AppText variant="label" color={color}>
        {t('counter', values)}
      </AppText>
    </View>
  );
}

export function CoachScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const statusQuery = useCoachStatus();
  const messagesQuery = useCoachMessages();
  const status = statusQuery.data;
  // A count from before midnight no longer applies.
  const questionCount = status && status.date >= today ? status.questionCount : 0;
  const counter = status?.isConfigured && <QuestionCounter questionCount={questionCount} />;
  return (
    <Screen header={<TabHeader title={t('tabs.coach')} action={counter} />}>
      <QueryView query={statusQuery} skeleton={['bubbles']}>
        {({ isConfigured, weakTopics }) =>
          isConfigured ? (
            <Chat messagesQuery={messagesQuery} weakTopics={weakTopics} questionCount={questionCount} />
          ) : (
            <CoachNotConfigured />
          )
        }
      </QueryView>
    </Screen>
  );
}
