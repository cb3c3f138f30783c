import type { LucideIcon } from 'lucide-react-native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DAILY_QUESTION_LIMIT, getQuestionLength, MAX_QUESTION_LENGTH } from '@netrota/core/domain/coach';
import { AppText } from '../../components/AppText';
import { usePillStyles } from '../../components/headers/PillButton';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { PressableScale } from '../../components/PressableScale';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createStyleHook } from '../../theme/useTheme';
import type { Conversation } from './useConversation';

interface QuickActionProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  isDisabled?: boolean;
}

function QuickAction({ label, icon, onPress, isDisabled }: QuickActionProps): ReactNode {
  const { pill, padded } = usePillStyles();
  const { accent } = useStyles();
  return (
    <PressableScale disabled={isDisabled} onPress={onPress} style={[pill, padded, accent]}>
      <Icon icon={icon} color="onHighlight" size={16} />
      <AppText variant="label" color="onHighlight">
        {label}
      </AppText>
    </PressableScale>
  );
}

/** The area above the input: why a question cannot be sent, a retry, or the suggestion button. */
export function ChatPrompt({
  conversation,
  questionCount,
}: {
  conversation: Conversation;
  questionCount: number;
}): ReactNode {
  const { t } = useTranslation(['coach', 'common']);
  const { formatNumber } = useFormatter();
  const isOnline = useIsOnline();
  const { draft, pendingQuestion, failureCode, requestSuggestion, retryQuestion } = conversation;
  const limits = { dailyLimit: DAILY_QUESTION_LIMIT, maxLength: formatNumber(MAX_QUESTION_LENGTH) };

  if (getQuestionLength(draft) > MAX_QUESTION_LENGTH)
    return <Notice tone="error" text={t('failures.too_long', limits)} />;
  if (questionCount >= DAILY_QUESTION_LIMIT)
    return <Notice tone="warning" text={t('failures.limit', limits)} />;
  if (!isOnline) return <Notice tone="warning" text={t('failures.connection_needed')} />;
  if (failureCode) {
    return (
      <>
        <Notice tone="error" text={t(`failures.${failureCode}`, limits)} />
        <QuickAction label={t('common:retry')} icon={RefreshCw} onPress={retryQuestion} />
      </>
    );
  }
  return (
    <QuickAction
      label={t('suggest')}
      icon={Sparkles}
      isDisabled={pendingQuestion !== null}
      onPress={requestSuggestion}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  accent: { alignSelf: 'flex-start', borderColor: colors.highlight, backgroundColor: colors.highlight },
}));
