import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getStudyItemName } from '@netrota/core/domain/priorities';
import { sumTargetQuestions } from '@netrota/core/domain/program';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Layout';
import { SectionHeader } from '../../../components/SectionHeader';
import { useFormatter, useLocale } from '../../../hooks/useFormatter';
import { TaskDescription } from '../tasks/TaskDescription';
import { addTasks, editTask, type DraftTask, type TaskContent } from './draftTasks';
import { TaskSheet } from './TaskSheet';
import type { DraftProps } from './useProgramDraft';

export function DraftDay({ day, program, tasks, onChange }: DraftProps & { day: string }): ReactNode {
  const { t } = useTranslation(['program', 'common']);
  const { formatDate } = useFormatter();
  const locale = useLocale();
  const [sheet, setSheet] = useState<{ task?: DraftTask } | null>(null);
  const dayTasks = tasks.filter((task) => task.day === day);
  const questionCount = sumTargetQuestions(dayTasks);
  const weekday = formatDate(day, 'weekday');

  function submitTask(content: TaskContent, days: string[]): void {
    onChange(sheet?.task ? editTask(tasks, sheet.task, content, days) : addTasks(tasks, content, days));
  }

  const doneMark = (
    <View accessible role="img" aria-label={t('statuses.done')}>
      <Icon icon={CircleCheck} color="success" size={16} />
    </View>
  );
  return (
    <>
      <SectionHeader
        title={`${weekday}, ${formatDate(day, 'medium')}`}
        detail={questionCount > 0 ? t('common:questionCount', { count: questionCount }) : undefined}
      />
      <CardList>
        {dayTasks.map((task) => (
          <Row key={task.id}>
            <TaskDescription
              task={task}
              captionAccessory={task.status === 'done' && doneMark}
              onPress={() => setSheet({ task })}
            />
            <IconButton
              variant="plain"
              icon={Trash2}
              accessibilityLabel={t('editor.removeTask', { name: getStudyItemName(task, locale) })}
              onPress={() => onChange(tasks.filter(({ id }) => id !== task.id))}
            />
          </Row>
        ))}
        <Button
          variant="text"
          isCompact
          icon={Plus}
          label={t('editor.addTask')}
          accessibilityLabel={`${t('editor.addTask')}: ${weekday}`}
          onPress={() => setSheet({})}
        />
      </CardList>
      {sheet && (
        <TaskSheet
          program={program}
          day={day}
          task={sheet.task}
          onSubmit={submitTask}
          onHidden={() => setSheet(null)}
        />
      )}
    </>
  );
}
