import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ClassFields } from '@netrota/core/api/classes';
import { EXAM_TRACKS } from '@netrota/core/domain/curriculum';
import { getDefaultExamTrack, GRADUATE_GRADE_LEVEL } from '@netrota/core/domain/users';
import { Avatar } from '../../../components/Avatar';
import { FormTextField } from '../../../components/forms/FormTextField';
import { MultiSelectField, SelectField } from '../../../components/forms/SelectField';
import { useTeachers } from '../../../hooks/queries/useUsers';
import { FormSegmentedField } from '../FormSegmentedField';
import { useGradeFormatter } from './useGradeFormatter';

// Highest first: most classes of a tutoring centre are in the last years.
const GRADE_LEVELS = Array.from({ length: GRADUATE_GRADE_LEVEL }, (_, index) => GRADUATE_GRADE_LEVEL - index);

export function ClassFormFields({ form }: { form: UseFormReturn<ClassFields, unknown> }): ReactNode {
  const { t } = useTranslation(['people', 'common']);
  const formatGrade = useGradeFormatter();
  const teachers = useTeachers().data?.items ?? [];
  const { field: gradeField } = useController({ control: form.control, name: 'gradeLevel' });
  const { field: teachersField, fieldState: teachersState } = useController({
    control: form.control,
    name: 'teacherIds',
  });

  function changeGradeLevel(gradeLevel: number): void {
    form.setValue('examTrack', getDefaultExamTrack(gradeLevel));
    gradeField.onChange(gradeLevel);
  }

  return (
    <>
      <FormTextField
        form={form}
        name="name"
        label={t('classes.name')}
        placeholder={t('classes.namePlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <SelectField
        label={t('classes.gradeLevel')}
        options={GRADE_LEVELS.map((value) => ({ value, label: formatGrade(value) }))}
        value={gradeField.value}
        onChange={changeGradeLevel}
      />
      <FormSegmentedField
        form={form}
        name="examTrack"
        label={t('fields.examTrack')}
        options={EXAM_TRACKS.map((value) => ({ value, label: value }))}
      />
      <MultiSelectField
        label={t('classes.teachers')}
        hint={t('classes.teachersHint')}
        error={teachersState.error?.message}
        options={teachers.map(({ id, fullName, isGuidance }) => ({
          value: id,
          label: fullName,
          description: isGuidance ? t('common:roles.guidanceTeacher') : undefined,
          leading: <Avatar name={fullName} />,
        }))}
        values={teachersField.value}
        onChange={teachersField.onChange}
      />
    </>
  );
}
