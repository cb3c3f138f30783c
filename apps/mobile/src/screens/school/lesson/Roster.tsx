import type { AttendanceEntry, Batch, LessonDetail } from '@netrota/core/api/schoolLessons';
import { ATTENDANCE_MARKS, listAllowedMarks } from '@netrota/core/domain/attendance';
import Copy from 'lucide-react-native/icons/copy';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { PillButton } from '../../../components/headers/PillButton';
import { Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { ScreenList } from '../../../components/screen/ScreenList';
import { EmptyState } from '../../../components/states/EmptyState';
import { useUser } from '../../../hooks/useUser';
import { showToast } from '../../../utils/toast';
import { STATE_APPEARANCES } from '../attendanceAppearance';
import { MarkBadge } from '../MarkBadge';
import { applyDraftMarks, copyMarks, type MarkDraft } from './markDraft';
import { RosterRow } from './RosterRow';

interface RosterProps {
  lesson: LessonDetail;
  draft: MarkDraft;
}

function MarkTotals({ lesson, draft }: RosterProps): ReactNode {
  const entries = applyDraftMarks(lesson.roster, useStore(draft));
  return (
    <Row gap="xs" isFlexible isWrapping>
      {ATTENDANCE_MARKS.map((mark) => {
        const count = entries.filter((entry) => entry.mark === mark).length;
        return (mark !== 'excused' || count > 0) && <MarkBadge key={mark} mark={mark} count={count} />;
      })}
    </Row>
  );
}

function BatchNotice({ batch: { status, rejectionReason } }: { batch: Batch }): ReactNode {
  const { t } = useTranslation('school');
  const isAdmin = useUser().role === 'admin';
  const texts = {
    submitted: t('lesson.submittedNotice'),
    approved: t(isAdmin ? 'lesson.correctionNotice' : 'lesson.approvedNotice'),
    rejected: t('lesson.rejectionNotice', { reason: rejectionReason }),
  };
  return <Notice tone={STATE_APPEARANCES[status].tone} text={texts[status]} />;
}

export function Roster({ lesson, draft }: RosterProps): ReactNode {
  const { t } = useTranslation('school');
  const user = useUser();
  const { batch, previousHour, roster } = lesson;
  const allowedMarks = listAllowedMarks(user.role, batch?.status);

  function copyPreviousHour(entries: AttendanceEntry[]): void {
    copyMarks(draft, entries);
    showToast(t('lesson.copied'));
  }

  const header = (
    <>
      {batch && <BatchNotice batch={batch} />}
      <Row gap="sm">
        <MarkTotals lesson={lesson} draft={draft} />
        {previousHour && batch?.status !== 'approved' && (
          <PillButton
            icon={Copy}
            label={t('lesson.copyHour', { hour: previousHour.hour })}
            onPress={() => copyPreviousHour(previousHour.entries)}
          />
        )}
      </Row>
    </>
  );
  return (
    <ScreenList
      items={roster}
      getKey={(entry) => entry.studentId}
      renderItem={(entry) => <RosterRow entry={entry} draft={draft} allowedMarks={allowedMarks} />}
      header={roster.length > 0 && header}
      empty={
        <EmptyState
          icon={Users}
          title={t('lesson.noStudentsTitle')}
          message={t('lesson.noStudentsMessage')}
        />
      }
    />
  );
}
