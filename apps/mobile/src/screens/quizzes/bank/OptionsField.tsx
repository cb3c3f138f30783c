import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { QuestionFields } from '@netrota/core/api/quizQuestions';
import {
  getOptionLetter,
  MAX_OPTION_COUNT,
  MIN_OPTION_COUNT,
  removeOption,
} from '@netrota/core/domain/questions';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Field, FieldError } from '../../../components/forms/Field';
import { OptionInput } from './OptionInput';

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
  const listErrorText = correctIndexState.invalid
    ? t('errors.invalid_correct_index')
    : errors.options?.message;

  function setOptionText(optionIndex: number, text: string): void {
    optionsField.onChange(options.map((option, index) => (index === optionIndex ? text : option)));
  }

  function deleteOption(optionIndex: number): void {
    const question = removeOption({ options, correctIndex }, optionIndex);
    optionsField.onChange(question.options);
    correctIndexField.onChange(question.correctIndex);
  }

  return (
    <Field label={t('question.options')}>
      {/* Above the options, because the end of the list is often below the footer. */}
      {listErrorText ? (
        <FieldError text={listErrorText} />
      ) : (
        <AppText variant="caption">{t('question.optionsHint')}</AppText>
      )}
      {options.map((text, optionIndex) => (
        <OptionInput
          key={optionIndex}
          letter={getOptionLetter(optionIndex)}
          text={text}
          error={errors.options?.[optionIndex]?.message}
          isCorrect={optionIndex === correctIndex}
          isLast={optionIndex === options.length - 1}
          onChangeText={(newText) => setOptionText(optionIndex, newText)}
          onMarkCorrect={() => correctIndexField.onChange(optionIndex)}
          onRemove={options.length > MIN_OPTION_COUNT ? () => deleteOption(optionIndex) : undefined}
        />
      ))}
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
