import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EXAM_TRACKS, STUDY_FIELDS } from '@netrota/core/domain/curriculum';
import { Field } from '../../../components/forms/Field';
import { FormTextField } from '../../../components/forms/FormTextField';
import { SelectField } from '../../../components/forms/SelectField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useClasses } from '../../../hooks/queries/useClasses';
import { FormSegmentedField } from '../FormSegmentedField';
import { useClassOptions } from '../useClassOptions';
import type { UserFormControl } from './userFormSchema';

export function StudentFields({ form }: { form: UserFormControl }): ReactNode {
  const { t } = useTranslation('people');
  const classes = useClasses().data?.items ?? [];
  const classOptions = useClassOptions();
  const { field: classField } = useController({ control: form.control, name: 'classId' });
  const { field: trackField } = useController({ control: form.control, name: 'examTrack' });
  // A null track is sent as it is, and the server then uses the class's.
  const examTrack = trackField.value ?? classes.find(({ id }) => id === classField.value)?.examTrack ?? null;

  function changeClass(classId: string | null): void {
    if (classId !== classField.value) trackField.onChange(classId ? null : examTrack);
    classField.onChange(classId);
  }

  return (
    <>
      <FormTextField
        form={form}
        name="studentNumber"
        nextName="email"
        label={t('fields.studentNumber')}
        inputMode="numeric"
      />
      <SelectField
        label={t('fields.class')}
        options={[{ value: null, label: t('fields.noClass') }, ...classOptions]}
        value={classField.value}
        onChange={changeClass}
      />
      <Field label={t('fields.examTrack')}>
        <SegmentedControl
          options={EXAM_TRACKS.map((value) => ({ value, label: value }))}
          value={examTrack}
          onChange={trackField.onChange}
        />
      </Field>
      {examTrack === 'YKS' && (
        <FormSegmentedField
          form={form}
          name="studyField"
          label={t('fields.studyField')}
          options={[...STUDY_FIELDS, null].map((value) => ({
            value,
            label: t(`studyFields.${value ?? 'none'}`),
          }))}
        />
      )}
    </>
  );
}
