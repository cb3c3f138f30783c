import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ProgramTask } from '@netrota/core/api/program';
import { getStudyItemName } from '@netrota/core/domain/priorities';
import type { TaskStatus } from '@netrota/core/domain/program';
import { Badge } from '../../../components/Badge';
import { CheckMark } from '../../../components/CheckMark';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { PressableScale } from '../../../components/PressableScale';
import { Sheet } from '../../../components/sheets/Sheet';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useLocale } from '../../../hooks/useFormatter';
import { useLiveTask, useTaskUpdater, type TaskEntry } from '../../../hooks/useTaskQueue';
import type { Tone } from '../../../theme/colors';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/metrics';
import { joinDetails } from '../../../utils/joinDetails';
import { PendingSyncBadge } from './PendingSyncBadge';
import { TaskDescription } from './TaskDescription';
import { TaskEntryForm } from './TaskEntryForm';

const STATUS_TONES: Record<TaskStatus, Tone> = { pending: 'neutral', done: 'success', missed: 'error' };

function StatusBadge({ status }: { status: TaskStatus }): ReactNode {
  const { t } = useTranslation('program');
  return <Badge tone={STATUS_TONES[status]} label={t(`statuses.${status}`)} />;
}

export function ReadOnlyTaskRow({ task }: { task: ProgramTask }): ReactNode {
  const { status, solved } = useLiveTask(task);
  return (
    <Row gap="sm">
      <TaskDescription task={task} solved={solved} />
      <StatusBadge status={status} />
    </Row>
  );
}

/** The row subscribes to its own task's changes, so a tick renders no other row. */
export function StudentTaskRow({ task }: { task: ProgramTask }): ReactNode {
  const { t } = useTranslation('program');
  const title = getStudyItemName(task, useLocale());
  const liveTask = useLiveTask(task);
  const updateTask = useTaskUpdater(liveTask);
  const sheet = useDisclosure();
  const { status, solved, isQueued } = liveTask;
  const isDone = status === 'done';
  const needsSolvedCount = task.targetQuestions > 0 && solved === null;

  function submitEntry(entry: TaskEntry): void {
    sheet.onClose();
    updateTask(entry);
  }

  return (
    <Row>
      <TaskDescription
        task={task}
        solved={solved}
        captionAccessory={needsSolvedCount && <Icon icon={Pencil} color="onSurfaceMuted" size={12} />}
        onPress={sheet.onOpen}
      >
        {status === 'missed' && (
          <Row style={styles.badge}>
            <StatusBadge status={status} />
          </Row>
        )}
        {isQueued && <PendingSyncBadge />}
      </TaskDescription>
      <PressableScale
        role="checkbox"
        aria-checked={isDone}
        aria-label={joinDetails(title, t(`kinds.${task.kind}`))}
        onPress={() => updateTask({ isDone: !isDone, solved })}
        style={styles.checkbox}
      >
        <CheckMark isChecked={isDone} />
      </PressableScale>
      <Sheet {...sheet} title={title}>
        <TaskEntryForm task={liveTask} onSubmit={submitEntry} />
      </Sheet>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { marginTop: SPACING.xs },
  checkbox: { width: MIN_TOUCH_SIZE, alignSelf: 'stretch', alignItems: 'flex-end', justifyContent: 'center' },
});
