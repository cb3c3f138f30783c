import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StudyProgram } from '@netrota/core/api/program';
import type { StudyItem } from '@netrota/core/domain/priorities';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/sheets/Sheet';
import type { DraftTask, TaskContent } from './draftTasks';
import { StudyItemPicker } from './StudyItemPicker';
import { TaskFields } from './TaskFields';
import { useTaskForm } from './useTaskForm';

interface TaskSheetProps {
  program: StudyProgram;
  day: string;
  /** Omitted for a new task. */
  task?: DraftTask;
  onSubmit: (content: TaskContent, days: string[]) => void;
  onHidden: () => void;
}

/** Opens when it is mounted. A sheet cannot contain another, so the picker and the discard warning are inline. */
export function TaskSheet({ program, day, task, onSubmit, onHidden }: TaskSheetProps): ReactNode {
  const { t } = useTranslation(['program', 'common']);
  const [isOpen, setIsOpen] = useState(true);
  const [isPicking, setIsPicking] = useState(!task);
  const [hasDiscardWarning, setHasDiscardWarning] = useState(false);
  const form = useTaskForm(day, task);
  const hasUnsavedNote = form.formState.dirtyFields.note;
  const item = form.getValues('item');

  function selectItem(newItem: StudyItem): void {
    form.setValue('item', newItem);
    setIsPicking(false);
  }

  function requestClose(): void {
    if (isPicking && item) setIsPicking(false);
    else if (hasUnsavedNote && !hasDiscardWarning) setHasDiscardWarning(true);
    else setIsOpen(false);
  }

  const submitForm = form.handleSubmit(({ item: selectedItem, days, ...fields }) => {
    // The button stays on screen during the closing animation.
    if (!isOpen) return;
    setIsOpen(false);
    onSubmit({ ...selectedItem, ...fields }, days);
  });

  const sheetProps = { isOpen, onClose: requestClose, onHidden };
  if (isPicking) {
    return (
      <Sheet {...sheetProps} title={t('editor.item')} hasOwnScroll>
        <StudyItemPicker program={program} value={item} onChange={selectItem} />
      </Sheet>
    );
  }
  const footer = (
    <>
      {hasDiscardWarning && <Notice tone="error" text={t('editor.discardWarning')} />}
      <Button label={t(task ? 'common:apply' : 'editor.add')} onPress={submitForm} />
    </>
  );
  return (
    <Sheet {...sheetProps} title={t(task ? 'editor.editTask' : 'editor.addTask')} footer={footer}>
      <TaskFields form={form} weekStart={program.weekStart} onItemPress={() => setIsPicking(true)} />
    </Sheet>
  );
}
