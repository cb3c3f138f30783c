import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StudyProgram } from '@netrota/core/api/program';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/ChipGroup';
import { Row } from '../../../components/Layout';
import { OptionList } from '../../../components/sheets/OptionList';
import { useClasses } from '../../../hooks/queries/useClasses';
import { useClassPrograms } from '../../../hooks/queries/useProgram';
import { toggleItem } from '../../../utils/toggleItem';
import { SheetListLayout } from './SheetListLayout';
import { SheetQueryStatus } from './SheetQueryStatus';

interface CopyStudentPickerProps {
  program: StudyProgram;
  initialClassId: string;
  studentIds: string[];
  onChange: (studentIds: string[]) => void;
}

/** Offers the teacher's classes of the student's exam track. */
export function CopyStudentPicker({
  program,
  initialClassId,
  studentIds,
  onChange,
}: CopyStudentPickerProps): ReactNode {
  const { t } = useTranslation(['program', 'common']);
  const [classId, setClassId] = useState(initialClassId);
  const classes = useClasses().data?.items ?? [];
  const studentsQuery = useClassPrograms(classId, program.weekStart);
  const students = studentsQuery.data?.items.filter(({ studentId }) => studentId !== program.studentId) ?? [];

  function addStudents(addedStudents: { studentId: string }[]): void {
    onChange([...new Set([...studentIds, ...addedStudents.map((student) => student.studentId)])]);
  }

  const classOptions = classes
    .filter(({ id, examTrack }) => id === initialClassId || examTrack === program.examTrack)
    .map(({ id, name }) => ({ value: id, label: name }));
  const studentOptions = students.map(({ studentId, fullName, taskCount, doneCount }) => ({
    value: studentId,
    label: fullName,
    description: taskCount > 0 ? t('copy.hasProgram', { doneCount, taskCount }) : t('copy.noProgram'),
    leading: <Avatar name={fullName} />,
  }));
  const header = (
    <>
      {classOptions.length > 1 && <ChipGroup options={classOptions} value={classId} onChange={setClassId} />}
      {studentsQuery.data ? (
        <Row gap="sm" isWrapping>
          <Button
            isCompact
            variant="secondary"
            label={t('common:all')}
            onPress={() => addStudents(students)}
          />
          <Button
            isCompact
            variant="secondary"
            label={t('copy.selectWithoutProgram')}
            onPress={() => addStudents(students.filter(({ taskCount }) => taskCount === 0))}
          />
          <Button
            isCompact
            variant="text"
            label={t('common:clear')}
            isDisabled={studentIds.length === 0}
            onPress={() => onChange([])}
          />
        </Row>
      ) : (
        <SheetQueryStatus query={studentsQuery} />
      )}
    </>
  );
  return (
    <SheetListLayout header={header}>
      {studentsQuery.data && (
        <OptionList
          key={classId}
          role="checkbox"
          options={studentOptions}
          selectedValues={studentIds}
          onPress={(studentId) => onChange(toggleItem(studentIds, studentId))}
        />
      )}
    </SheetListLayout>
  );
}
