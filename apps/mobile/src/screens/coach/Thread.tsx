import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, type ListRenderItemInfo } from 'react-native';
import type { CoachMessage } from '@netrota/core/api/coach';
import { getTurkeyDate } from '@netrota/core/domain/dates';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Layout';
import { useInstantFormatter } from '../../hooks/useInstantFormatter';
import { useToday } from '../../hooks/useTurkeyClock';
import { SPACING } from '../../theme/metrics';
import { MessageBubble, TypingBubble } from './Bubbles';

interface ThreadProps {
  /** Newest first. */
  messages: CoachMessage[];
  pendingQuestion: string | null;
  onOldestReached: () => void;
}

export function Thread({ messages, pendingQuestion, onOldestReached }: ThreadProps): ReactNode {
  const { formatRelativeDate } = useInstantFormatter();
  const today = useToday();
  const listRef = useRef<FlatList<CoachMessage>>(null);

  useEffect(() => {
    if (pendingQuestion) listRef.current?.scrollToOffset({ offset: 0 });
  }, [pendingQuestion]);

  function renderDateLabel(date: string, previousMessage: CoachMessage | undefined): ReactNode {
    if (previousMessage && getTurkeyDate(new Date(previousMessage.createdAt)) === date) return null;
    return (
      <AppText variant="caption" align="center">
        {formatRelativeDate(date)}
      </AppText>
    );
  }

  function renderMessage({ item, index }: ListRenderItemInfo<CoachMessage>): ReactElement {
    return (
      <Column gap="md" style={styles.row}>
        {renderDateLabel(getTurkeyDate(new Date(item.createdAt)), messages[index + 1])}
        <MessageBubble role={item.role} text={item.text} />
      </Column>
    );
  }

  const pendingExchange = pendingQuestion ? (
    <Column gap="md" style={styles.row}>
      {renderDateLabel(today, messages[0])}
      <MessageBubble role="user" text={pendingQuestion} />
      <TypingBubble />
    </Column>
  ) : null;

  // An inverted list keeps the newest message in view when the keyboard opens or older pages load.
  return (
    <FlatList
      ref={listRef}
      inverted
      data={messages}
      renderItem={renderMessage}
      ListHeaderComponent={pendingExchange}
      onEndReached={onOldestReached}
      // On Android, clipping stops text selection.
      removeClippedSubviews={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: SPACING.lg },
  row: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
