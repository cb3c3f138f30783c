import Coffee from 'lucide-react-native/icons/coffee';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProgramTask } from '@netrota/core/api/program';
import { CardList } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { useTaskTotals } from '../../../hooks/useTaskQueue';
import { useUser } from '../../../hooks/useUser';
import { ReadOnlyTaskRow, StudentTaskRow } from './TaskRow';

interface DayHeaderProps {
  title: string;
  tasks: ProgramTask[];
}

function DayHeader({ title, tasks }: DayHeaderProps): ReactNode {
  const { t } = useTranslation('program');
  const { doneCount, taskCount } = useTaskTotals(tasks);
  return (
    <SectionHeader
      title={title}
      detail={taskCount > 0 ? t('dayCompletion', { doneCount, taskCount }) : undefined}
    />
  );
}

/** One day's tasks. Only a student can tick them. */
export function DayTasks({ title, tasks, emptyText }: DayHeaderProps & { emptyText: string }): ReactNode {
  const TaskRow = useUser().role === 'student' ? StudentTaskRow : ReadOnlyTaskRow;
  return (
    <>
      <DayHeader title={title} tasks={tasks} />
      <CardList>
        {tasks.map((task) => (
          <TaskRow key={task.id} task={task} />
        ))}
        {tasks.length === 0 && (
          <ListRow leading={<IconTile icon={Coffee} color="neutral" />} title={emptyText} />
        )}
      </CardList>
    </>
  );
}
