import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportStudent, RowError, StudentAssignment } from '@netrota/core/api/importSchemas';
import { Avatar } from '../../../components/Avatar';
import type { Option } from '../../../components/choice';
import { SelectSheet } from '../../../components/sheets/SelectSheet';
import type { Disclosure } from '../../../hooks/useDisclosure';
import { useStudentCaption } from '../../../hooks/useStudentCaption';
import { joinDetails } from '../../../utils/joinDetails';

const NO_STUDENT = 'none';

export type AssignableLine = Pick<RowError, 'lineNumber' | 'suggestedStudentIds'> & { studentLabel?: string };

interface AssignmentSheetProps extends Disclosure {
  line: AssignableLine;
  students: ImportStudent[];
  assignments: StudentAssignment[];
  onChange: (assignments: StudentAssignment[]) => void;
}

/** Chooses the student of one line. Suggested students come first. */
export function AssignmentSheet({
  line,
  students,
  assignments,
  onChange,
  ...control
}: AssignmentSheetProps): ReactNode {
  const { t } = useTranslation('imports');
  const formatStudentCaption = useStudentCaption();
  const { lineNumber, studentLabel, suggestedStudentIds = [] } = line;
  const assignedId = assignments.find((assignment) => assignment.lineNumber === lineNumber)?.studentId;
  const otherAssignments = assignments.filter((assignment) => assignment.lineNumber !== lineNumber);

  function createOption(student: ImportStudent): Option<string> {
    const isSuggested = suggestedStudentIds.includes(student.id);
    return {
      value: student.id,
      label: student.fullName,
      description: joinDetails(isSuggested && t('preview.suggested'), formatStudentCaption(student)),
      leading: <Avatar name={student.fullName} variant={isSuggested ? 'primary' : 'muted'} />,
    };
  }
  const suggestedStudents = suggestedStudentIds.flatMap((studentId) =>
    students.filter(({ id }) => id === studentId),
  );
  const options = [...new Set([...suggestedStudents, ...students])]
    .filter(({ id }) => !otherAssignments.some(({ studentId }) => studentId === id))
    .map(createOption);

  return (
    <SelectSheet
      {...control}
      title={studentLabel || t('preview.line', { number: lineNumber })}
      options={
        assignedId ? [{ value: NO_STUDENT, label: t('preview.removeAssignment') }, ...options] : options
      }
      value={assignedId ?? null}
      onChange={(studentId) =>
        onChange(
          studentId === NO_STUDENT ? otherAssignments : [...otherAssignments, { lineNumber, studentId }],
        )
      }
    />
  );
}
