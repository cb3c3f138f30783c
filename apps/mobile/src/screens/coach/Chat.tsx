import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import type { CoachMessage, WeakTopic } from '@netrota/core/api/coach';
import { Column } from '../../components/Layout';
import { useBottomInset } from '../../components/screen/useBottomInset';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryView } from '../../components/states/QueryView';
import type { PagedQuery } from '../../hooks/api/usePagedQuery';
import { KEYBOARD_TOOLBAR_HEIGHT, SPACING } from '../../theme/metrics';
import { ChatPrompt } from './ChatPrompt';
import { Composer } from './Composer';
import { Thread } from './Thread';
import { useConversation } from './useConversation';

interface ChatProps {
  messagesQuery: PagedQuery<CoachMessage>;
  weakTopics: WeakTopic[];
  questionCount: number;
}

export function Chat({ messagesQuery, weakTopics, questionCount }: ChatProps): ReactNode {
  const { t } = useTranslation('coach');
  const bottomInset = useBottomInset();
  const conversation = useConversation(weakTopics);
  const { pendingQuestion } = conversation;

  function loadOlderMessages(): void {
    if (messagesQuery.hasNextPage && !messagesQuery.isFetching) void messagesQuery.fetchNextPage();
  }

  return (
    // The keyboard covers the tab bar, so the space that is reserved for it is given back.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={KEYBOARD_TOOLBAR_HEIGHT - bottomInset}
      style={styles.container}
    >
      <QueryView query={messagesQuery} skeleton={['bubbles']}>
        {(messages) =>
          messages.length > 0 || pendingQuestion ? (
            <Thread
              messages={messages}
              pendingQuestion={pendingQuestion}
              onOldestReached={loadOlderMessages}
            />
          ) : (
            <ScrollView contentContainerStyle={styles.margins}>
              <EmptyState icon={Sparkles} title={t('empty.title')} message={t('empty.message')} />
            </ScrollView>
          )
        }
      </QueryView>
      <Column gap="sm" style={[styles.margins, { paddingBottom: bottomInset + SPACING.md }]}>
        <ChatPrompt conversation={conversation} questionCount={questionCount} />
        <Composer conversation={conversation} />
      </Column>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  margins: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
