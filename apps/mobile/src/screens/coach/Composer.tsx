import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getQuestionLength, MAX_QUESTION_LENGTH } from '@netrota/core/domain/coach';
import { AppText } from '../../components/AppText';
import { TextBox } from '../../components/forms/TextBox';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/Layout';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import type { Conversation } from './useConversation';

const MAX_INPUT_HEIGHT = 128;

export function Composer({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation('coach');
  const { draft, setDraft, pendingQuestion, sendDraft } = conversation;
  const length = getQuestionLength(draft);
  const isTooLong = length > MAX_QUESTION_LENGTH;
  const { fontScale } = useWindowDimensions();
  const maxHeight = draft ? MAX_INPUT_HEIGHT : CONTROL_HEIGHT * fontScale;
  const sendButton = (
    <View style={styles.sendButton}>
      <IconButton
        variant="primary"
        icon={ArrowUp}
        accessibilityLabel={t('send')}
        isDisabled={length === 0 || isTooLong || pendingQuestion !== null}
        onPress={sendDraft}
      />
    </View>
  );
  return (
    <Column gap="xs">
      <TextBox
        aria-label={t('question')}
        placeholder={t('placeholder')}
        value={draft}
        onChangeText={setDraft}
        multiline
        hasSystemFont
        isInvalid={isTooLong}
        trailing={sendButton}
        boxStyle={styles.box}
        style={[styles.input, { maxHeight }]}
      />
      {length > 0 && (
        <AppText
          variant="tiny"
          color={isTooLong ? 'error' : 'onSurfaceMuted'}
          align="right"
          style={styles.counter}
        >
          {length}/{MAX_QUESTION_LENGTH}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: { gap: 0, paddingLeft: SPACING.lg, borderRadius: MIN_TOUCH_SIZE / 2 + SPACING.xs },
  input: { minHeight: CONTROL_HEIGHT, paddingVertical: SPACING.lg },
  sendButton: { alignSelf: 'flex-end', paddingVertical: SPACING.xs },
  counter: { paddingRight: SPACING.md },
});
