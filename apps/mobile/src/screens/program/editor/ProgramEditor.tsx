import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_COPY_STUDENT_COUNT, type StudyProgram } from '@netrota/core/api/program';
import { listWeekDates } from '@netrota/core/domain/dates';
import { MAX_WEEK_TASK_COUNT, sumTargetQuestions } from '@netrota/core/domain/program';
import { Button } from '../../../components/Button';
import { useDiscardGuard } from '../../../components/forms/useDiscardGuard';
import { Notice } from '../../../components/Notice';
import { ScreenFooter } from '../../../components/screen/ScreenFooter';
import { ScreenScroll } from '../../../components/screen/ScreenScroll';
import { useSaveProgram } from '../../../hooks/queries/useProgram';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { hasErrorCode } from '../../../services/RequestError';
import { joinDetails } from '../../../utils/joinDetails';
import { showErrorToast, showToast } from '../../../utils/toast';
import { ConflictSheet } from './ConflictSheet';
import { DraftDay } from './DraftDay';
import { EditorTools } from './EditorTools';
import { useProgramDraft } from './useProgramDraft';

export function ProgramEditor({
  program,
  onRefetch,
}: {
  program: StudyProgram;
  onRefetch: () => void;
}): ReactNode {
  const { t } = useTranslation(['program', 'common']);
  const navigation = useNavigation();
  const { studentId, weekStart } = program;
  const { draft, isDirty, updateDraft, resetDraft } = useProgramDraft(program);
  const { discardSheet, allowExit } = useDiscardGuard(isDirty);
  const conflictSheet = useDisclosure();
  const saveProgram = useSaveProgram();
  const copyCount = draft.copyStudentIds.length;
  const isOverLimit = draft.tasks.length > MAX_WEEK_TASK_COUNT || copyCount > MAX_COPY_STUDENT_COUNT;

  function closeEditor(): void {
    allowExit();
    showToast(t('editor.saved'));
    navigation.goBack();
  }

  function handleSaveError(error: Error): void {
    if (!hasErrorCode(error, 'program_changed')) return showErrorToast(error);
    onRefetch();
    conflictSheet.onOpen();
  }

  /** Without `version`, the save overwrites a concurrent edit. */
  function saveDraft(version?: number): void {
    saveProgram.mutate(
      { params: { studentId, weekStart }, body: { ...draft, version } },
      { onSuccess: closeEditor, onError: handleSaveError },
    );
  }

  const totals = joinDetails(
    t('editor.taskCount', { count: draft.tasks.length }),
    t('common:questionCount', { count: sumTargetQuestions(draft.tasks) }),
  );
  return (
    <>
      <ScreenScroll>
        <EditorTools program={program} draft={draft} onChange={updateDraft} />
        {listWeekDates(weekStart).map((day) => (
          <DraftDay
            key={day}
            day={day}
            program={program}
            tasks={draft.tasks}
            onChange={(tasks) => updateDraft({ tasks })}
          />
        ))}
      </ScreenScroll>
      <ScreenFooter note={totals}>
        {copyCount > 0 && <Notice tone="warning" text={t('copy.notice', { count: copyCount })} />}
        {isOverLimit && (
          <Notice
            tone="error"
            text={t('editor.overLimit', {
              taskCount: MAX_WEEK_TASK_COUNT,
              studentCount: MAX_COPY_STUDENT_COUNT,
            })}
          />
        )}
        <Button
          label={copyCount > 0 ? t('copy.save', { count: copyCount + 1 }) : t('common:save')}
          isBusy={saveProgram.isPending}
          isDisabled={!isDirty || isOverLimit}
          onPress={() => saveDraft(draft.version)}
        />
      </ScreenFooter>
      <ConflictSheet {...conflictSheet} onReload={resetDraft} onOverwrite={() => saveDraft()} />
      {discardSheet}
    </>
  );
}
