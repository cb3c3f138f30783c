import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Controller, useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_GRADE_COUNT, MAX_GRADE_SCORE } from '@netrota/core/api/reportCards';
import { Button } from '../../components/Button';
import { Field, FieldError } from '../../components/forms/Field';
import { TextBox, type TextBoxProps } from '../../components/forms/TextBox';
import { Row } from '../../components/Layout';
import type { ReportCardFormState } from './reportCardDraft';

const MAX_SCORE_LENGTH = '100,00'.length;

interface GradeCellProps extends TextBoxProps {
  form: ReportCardFormState;
  name: `grades.${number}.${'subjectName' | 'score'}`;
}

function GradeCell({ form, name, ...boxProps }: GradeCellProps): ReactNode {
  return (
    <Controller
      control={form.control}
      name={name}
      // An edit can also resolve the error of the list as a whole.
      rules={{ deps: 'grades' }}
      render={({ field: { ref, value, onChange }, fieldState }) => (
        <TextBox
          ref={ref}
          value={value}
          onChangeText={onChange}
          isInvalid={fieldState.invalid}
          returnKeyType="next"
          submitBehavior="submit"
          {...boxProps}
        />
      )}
    />
  );
}

function GradeInputRow({ form, index }: { form: ReportCardFormState; index: number }): ReactNode {
  const { t } = useTranslation('reportCards');
  const subjectName = useWatch({ control: form.control, name: `grades.${index}.subjectName` });
  const rowErrors = useFormState({ control: form.control }).errors.grades?.[index];
  const errorText = (rowErrors?.subjectName ?? rowErrors?.score)?.message;
  return (
    <>
      <Row gap="sm">
        <GradeCell
          form={form}
          name={`grades.${index}.subjectName`}
          aria-label={t('form.subjectLabel', { number: index + 1 })}
          placeholder={t('form.subjectPlaceholder')}
          autoCapitalize="words"
          boxStyle={styles.subjectBox}
          onSubmitEditing={() => form.setFocus(`grades.${index}.score`)}
        />
        <GradeCell
          form={form}
          name={`grades.${index}.score`}
          aria-label={t('form.scoreLabel', { subject: subjectName })}
          placeholder={`0–${MAX_GRADE_SCORE}`}
          inputMode="decimal"
          maxLength={MAX_SCORE_LENGTH}
          selectTextOnFocus
          boxStyle={styles.scoreBox}
          onSubmitEditing={() => form.setFocus(`grades.${index + 1}.score`)}
        />
      </Row>
      {errorText ? <FieldError text={errorText} /> : null}
    </>
  );
}

export function GradeInputs({ form }: { form: ReportCardFormState }): ReactNode {
  const { t } = useTranslation('reportCards');
  const { fields, append } = useFieldArray({ control: form.control, name: 'grades' });
  const { errors } = useFormState({ control: form.control });
  return (
    <>
      <Field label={t('form.grades')} hint={t('form.gradesHint')} error={errors.grades?.root?.message}>
        {fields.map((field, index) => (
          <GradeInputRow key={field.id} form={form} index={index} />
        ))}
      </Field>
      {fields.length < MAX_GRADE_COUNT && (
        <Button
          variant="secondary"
          isCompact
          icon={Plus}
          label={t('form.addSubject')}
          onPress={() => append({ subjectName: '', score: '' })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ subjectBox: { flex: 1 }, scoreBox: { width: 92 } });
