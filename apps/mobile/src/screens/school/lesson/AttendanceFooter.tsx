import type { LessonDetail } from '@netrota/core/api/schoolLessons';
import { getRollCallMark, listAllowedMarks } from '@netrota/core/domain/attendance';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useDiscardGuard } from '../../../components/forms/useDiscardGuard';
import { useCorrectBatch, useSubmitAttendance } from '../../../hooks/queries/useAttendance';
import { useUser } from '../../../hooks/useUser';
import { showToast } from '../../../utils/toast';
import { SaveFooter } from '../SaveFooter';
import { applyDraftMarks, hasChangedMarks, type MarkDraft } from './markDraft';
import type { TopicEditor } from './useTopicEditor';

interface AttendanceFooterProps {
  lesson: LessonDetail;
  draft: MarkDraft;
  topicEditor: TopicEditor;
  /** While it is hidden, the footer still guards unsaved input. */
  isHidden: boolean;
}

function getSaveKind({
  batch,
  isApprovalRequired,
}: LessonDetail): 'correction' | 'submission' | 'directSubmission' {
  if (batch?.status === 'approved') return 'correction';
  return isApprovalRequired ? 'submission' : 'directSubmission';
}

/** Saves the marks, together with an unsaved covered topic, and closes the screen. */
export function AttendanceFooter({ lesson, draft, topicEditor, isHidden }: AttendanceFooterProps): ReactNode {
  const { t } = useTranslation('school');
  const navigation = useNavigation();
  const user = useUser();
  const { slotId, date, batch, roster } = lesson;
  const canEdit = roster.length > 0 && listAllowedMarks(user.role, batch?.status).length > 0;
  const hasChanges = useStore(draft, (marks) => canEdit && hasChangedMarks(roster, marks));
  const { discardSheet, allowExit } = useDiscardGuard(hasChanges || topicEditor.isDirty);
  const submitAttendance = useSubmitAttendance();
  const correctBatch = useCorrectBatch();
  const saveKind = getSaveKind(lesson);

  function closeLesson(): void {
    allowExit();
    showToast(t(`lesson.${saveKind}.success`));
    navigation.goBack();
  }

  function saveMarks(): void {
    const entries = applyDraftMarks(roster, draft.getState());
    const options = { onSuccess: closeLesson };
    if (batch?.status === 'approved') {
      correctBatch.mutate(
        { params: { batchId: batch.id }, body: { version: batch.version, entries } },
        options,
      );
      return;
    }
    const rollCallEntries = entries.map((entry) => ({ ...entry, mark: getRollCallMark(entry.mark) }));
    submitAttendance.mutate({ params: { slotId, date }, body: { entries: rollCallEntries } }, options);
  }

  return (
    <>
      {canEdit && !isHidden && (
        <SaveFooter
          label={t(`lesson.${saveKind}.action`)}
          note={t(`lesson.${saveKind}.note`)}
          isBusy={topicEditor.isSaving || submitAttendance.isPending || correctBatch.isPending}
          isDisabled={saveKind === 'correction' && !hasChanges}
          onPress={() => topicEditor.saveTopic(saveMarks)}
        />
      )}
      {discardSheet}
    </>
  );
}
