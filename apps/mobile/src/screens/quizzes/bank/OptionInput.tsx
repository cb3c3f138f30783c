import CircleMinus from 'lucide-react-native/icons/circle-minus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { AppText } from '../../../components/AppText';
import { CheckMark } from '../../../components/CheckMark';
import { FieldError } from '../../../components/forms/Field';
import { TextBox, type TextBoxProps } from '../../../components/forms/TextBox';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { PressableScale } from '../../../components/PressableScale';
import { CONTROL_HEIGHT, SPACING } from '../../../theme/metrics';

interface OptionInputProps {
  letter: string;
  text: string;
  error?: string;
  isCorrect: boolean;
  isLast: boolean;
  onChangeText: (text: string) => void;
  onMarkCorrect: () => void;
  onRemove?: () => void;
}

const NEXT_FIELD_INPUT: TextBoxProps = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

export function OptionInput({
  letter,
  text,
  error,
  isCorrect,
  isLast,
  onChangeText,
  onMarkCorrect,
  onRemove,
}: OptionInputProps): ReactNode {
  const { t } = useTranslation('quizzes');
  const removeButton = onRemove && (
    <IconButton
      variant="plain"
      icon={CircleMinus}
      accessibilityLabel={t('question.removeOption', { letter })}
      onPress={onRemove}
    />
  );
  return (
    <Row align="flex-start">
      <PressableScale
        role="radio"
        aria-label={t('question.markCorrect', { letter })}
        aria-checked={isCorrect}
        onPress={onMarkCorrect}
        style={styles.radio}
      >
        <CheckMark isChecked={isCorrect} />
        <AppText variant="rowTitle">{letter}</AppText>
      </PressableScale>
      <Column gap="xs" isFlexible>
        <TextBox
          aria-label={t('question.option', { letter })}
          value={text}
          onChangeText={onChangeText}
          isInvalid={Boolean(error)}
          trailing={removeButton}
          hasSystemFont
          autoCapitalize="none"
          {...(!isLast && NEXT_FIELD_INPUT)}
        />
        {error ? <FieldError text={error} /> : null}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  radio: { width: 58, height: CONTROL_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
