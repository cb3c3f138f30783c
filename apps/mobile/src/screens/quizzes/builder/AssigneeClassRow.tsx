import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AssignableClass } from '@netrota/core/api/quizSchemas';
import { Avatar } from '../../../components/Avatar';
import { CheckMark } from '../../../components/CheckMark';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { PressableScale } from '../../../components/PressableScale';
import { MultiSelectSheet } from '../../../components/sheets/SelectSheet';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useStudentCaption } from '../../../hooks/useStudentCaption';

interface AssigneeClassRowProps {
  assignableClass: AssignableClass;
  /** The assignees in every class. */
  assigneeIds: string[];
  onChange: (assigneeIds: string[]) => void;
}

/** The checkbox assigns the whole class, and the button beside it selects single students. */
export function AssigneeClassRow({
  assignableClass: { name, students },
  assigneeIds,
  onChange,
}: AssigneeClassRowProps): ReactNode {
  const { t } = useTranslation('quizzes');
  const formatStudentCaption = useStudentCaption();
  const sheet = useDisclosure();
  const studentIds = students.map((student) => student.id);
  const selectedIds = studentIds.filter((id) => assigneeIds.includes(id));
  const isChecked = selectedIds.length > 0;
  const sheetTitle = t('builder.selectStudents', { className: name });

  function setSelectedIds(newSelectedIds: string[]): void {
    onChange([...assigneeIds.filter((id) => !studentIds.includes(id)), ...newSelectedIds]);
  }

  return (
    <Row gap="sm">
      <Column isFlexible>
        <PressableScale
          role="checkbox"
          aria-checked={isChecked}
          disabled={students.length === 0}
          onPress={() => setSelectedIds(isChecked ? [] : studentIds)}
        >
          <ListRow
            title={name}
            subtitle={
              isChecked
                ? t('builder.selectedStudentCount', { selected: selectedIds.length, total: students.length })
                : t('studentCount', { count: students.length })
            }
            leading={<CheckMark isChecked={isChecked} />}
          />
        </PressableScale>
      </Column>
      <IconButton variant="muted" icon={UserCheck} accessibilityLabel={sheetTitle} onPress={sheet.onOpen} />
      <MultiSelectSheet
        {...sheet}
        title={sheetTitle}
        options={students.map((student) => ({
          value: student.id,
          label: student.fullName,
          description: formatStudentCaption(student),
          leading: <Avatar name={student.fullName} />,
        }))}
        values={selectedIds}
        onChange={setSelectedIds}
      />
    </Row>
  );
}
