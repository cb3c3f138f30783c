import { slotChangesSchema, type SlotChanges } from '@netrota/core/api/schedule';
import { listExamTypes, listSubjects, type ExamTrack } from '@netrota/core/domain/curriculum';
import { moveTimeRange } from '@netrota/core/domain/schedule';
import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Avatar } from '../../components/Avatar';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { SelectField } from '../../components/forms/SelectField';
import { SubjectTile } from '../../components/IconTile';
import { useTeachers } from '../../hooks/queries/useUsers';
import { useFormatter } from '../../hooks/useFormatter';
import { getErrorText } from '../../i18n/errorText';
import { joinDetails } from '../../utils/joinDetails';

interface SlotFieldsProps {
  form: UseFormReturn<z.input<typeof slotChangesSchema>, unknown, SlotChanges>;
  examTrack: ExamTrack;
}

export function SlotFields({ form: { control }, examTrack }: SlotFieldsProps): ReactNode {
  const { t } = useTranslation('schedule');
  const { formatSubject } = useFormatter();
  const teachersQuery = useTeachers();
  const subject = useController({ control, name: 'subjectId' });
  const teacher = useController({ control, name: 'teacherId' });
  const start = useController({ control, name: 'start' });
  const end = useController({ control, name: 'end' });

  const subjectOptions = listExamTypes(examTrack)
    .flatMap(listSubjects)
    .map(({ id, examType }) => ({
      value: id,
      label: joinDetails(formatSubject(id), examTrack === 'YKS' && examType),
      leading: <SubjectTile subjectId={id} />,
    }));
  const teacherOptions = teachersQuery.data?.items.map(({ id, fullName }) => ({
    value: id,
    label: fullName,
    leading: <Avatar name={fullName} />,
  }));
  const teachersError = teachersQuery.isLoadingError ? getErrorText(teachersQuery.error) : undefined;

  function changeStart(newStart: string): void {
    end.field.onChange(moveTimeRange({ start: start.field.value, end: end.field.value }, newStart).end);
    start.field.onChange(newStart);
  }

  return (
    <>
      <SelectField
        label={t('form.subject')}
        options={subjectOptions}
        value={subject.field.value}
        onChange={subject.field.onChange}
        error={subject.fieldState.error?.message}
      />
      <SelectField
        label={t('form.teacher')}
        hint={t(teacherOptions?.length === 0 ? 'form.noTeachers' : 'form.teacherHint')}
        options={teacherOptions ?? []}
        value={teacher.field.value}
        onChange={teacher.field.onChange}
        error={teachersError ?? teacher.fieldState.error?.message}
      />
      <DateTimeField mode="time" label={t('form.start')} value={start.field.value} onChange={changeStart} />
      <DateTimeField
        mode="time"
        label={t('form.end')}
        value={end.field.value}
        onChange={end.field.onChange}
        error={end.fieldState.error?.message}
      />
    </>
  );
}
