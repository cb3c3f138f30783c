import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import type { QuestionFields } from '@netrota/core/api/quizQuestions';
import {
  getOptionLetter,
  MAX_OPTION_COUNT,
  MIN_OPTION_COUNT,
  removeOption,
} from '@netrota/core/domain/questions';
import { Button } from '../../../components/Button';
import { CheckMark } from '../../../components/CheckMark';
import { Field, FieldError } from '../../../components/forms/Field';
import { TextBox } from '../../../components/forms/TextBox';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { PressableScale } from '../../../components/PressableScale';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE } from '../../../theme/metrics';

export function OptionsField({ form }: { form: UseFormReturn<QuestionFields> }): ReactNode {
  const { t } = useTranslation('quizzes');
  const {
    field: optionsField,
    formState: { errors },
  } = useController({ control: form.control, name: 'options' });
  const { field: correctIndexField, fieldState: correctIndexState } = useController({
    control: form.control,
    name: 'correctIndex',
  });
  const options = optionsField.value;
  const correctIndex = correctIndexField.value;

  function setOptionText(optionIndex: number, text: string): void {
    optionsField.onChange(options.map((option, index) => (index === optionIndex ? text : option)));
  }

  function deleteOption(optionIndex: number): void {
    const question = removeOption({ options, correctIndex }, optionIndex);
    optionsField.onChange(question.options);
    correctIndexField.onChange(question.correctIndex);
  }

  return (
    <Field
      label={t('question.options')}
      hint={t('question.optionsHint')}
      error={correctIndexState.invalid ? t('errors.invalid_correct_index') : errors.options?.message}
    >
      {options.map((text, optionIndex) => {
        const letter = getOptionLetter(optionIndex);
        const errorText = errors.options?.[optionIndex]?.message;
        const removeButton = options.length > MIN_OPTION_COUNT && (
          <IconButton
            variant="plain"
            icon={X}
            accessibilityLabel={t('question.removeOption', { letter })}
            onPress={() => deleteOption(optionIndex)}
          />
        );
        return (
          <Row key={letter} align="flex-start">
            <PressableScale
              role="radio"
              aria-label={t('question.markCorrect', { letter })}
              aria-checked={optionIndex === correctIndex}
              onPress={() => correctIndexField.onChange(optionIndex)}
              style={styles.radio}
            >
              <CheckMark isChecked={optionIndex === correctIndex} />
            </PressableScale>
            <Column gap="xs" isFlexible>
              <TextBox
                aria-label={t('question.option', { letter })}
                placeholder={t('question.option', { letter })}
                value={text}
                onChangeText={(newText) => setOptionText(optionIndex, newText)}
                isInvalid={Boolean(errorText)}
                trailing={removeButton}
                hasSystemFont
                autoCapitalize="none"
                returnKeyType="next"
                submitBehavior={optionIndex === options.length - 1 ? 'blurAndSubmit' : 'submit'}
                onSubmitEditing={() => KeyboardController.setFocusTo('next')}
              />
              {errorText ? <FieldError text={errorText} /> : null}
            </Column>
          </Row>
        );
      })}
      {options.length < MAX_OPTION_COUNT && (
        <Button
          label={t('question.addOption')}
          variant="text"
          icon={Plus}
          isCompact
          onPress={() => optionsField.onChange([...options, ''])}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  radio: { width: MIN_TOUCH_SIZE, height: CONTROL_HEIGHT, justifyContent: 'center' },
});
