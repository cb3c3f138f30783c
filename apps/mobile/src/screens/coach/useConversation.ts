import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { WeakTopic } from '@netrota/core/api/coach';
import { useAskCoach, type CoachFailureCode } from '../../hooks/queries/useCoach';
import { useUser } from '../../hooks/useUser';

export interface Conversation {
  draft: string;
  setDraft: (draft: string) => void;
  /** The question that is waiting for its reply. */
  pendingQuestion: string | null;
  /** Why the last question got no reply. */
  failureCode: CoachFailureCode | null;
  sendDraft: () => void;
  requestSuggestion: () => void;
  retryQuestion: () => void;
}

export function useConversation(weakTopics: WeakTopic[]): Conversation {
  const { t } = useTranslation('coach');
  const { examTrack } = useUser();
  const [draft, setDraft] = useState('');
  const { mutate: askCoach, isPending, variables: lastQuestion, data: lastOutcome } = useAskCoach();
  const suggestionText = t('suggest');

  function sendQuestion(text: string, onFailure?: () => void): void {
    askCoach(
      { type: 'ask', text, track: examTrack, weakTopics },
      {
        onSuccess: (outcome) => {
          if (outcome.type === 'reply') AccessibilityInfo.announceForAccessibility(outcome.text);
          else onFailure?.();
        },
      },
    );
  }

  function sendDraft(): void {
    const text = draft.trim();
    setDraft('');
    // The student may have typed more while waiting.
    sendQuestion(text, () => setDraft((newerDraft) => `${text}\n${newerDraft}`.trim()));
  }

  function retryQuestion(): void {
    if (!lastQuestion) return;
    // A typed question is back in the draft, where the student may have edited it.
    if (lastQuestion.text !== suggestionText && draft.trim()) sendDraft();
    else sendQuestion(lastQuestion.text);
  }

  return {
    draft,
    setDraft,
    pendingQuestion: isPending ? lastQuestion.text : null,
    failureCode: lastOutcome?.type === 'error' ? lastOutcome.code : null,
    sendDraft,
    requestSuggestion: () => sendQuestion(suggestionText),
    retryQuestion,
  };
}
