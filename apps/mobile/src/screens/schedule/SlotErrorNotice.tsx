import { slotSchema } from '@netrota/core/api/schedule';
import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { getErrorText } from '../../i18n/errorText';
import { RequestError } from '../../services/RequestError';
import { joinDetails } from '../../utils/joinDetails';
import { useLessonFormatter } from './useLessonFormatter';

/** Explains a failed save. For a clash, it also names the other lesson. */
export function SlotErrorNotice({ error }: { error: Error }): ReactNode {
  const { formatHour, formatLessonTitle, formatTimeRange, formatWeekday } = useLessonFormatter();
  const otherSlot = error instanceof RequestError ? slotSchema.safeParse(error.details).data : undefined;
  if (!otherSlot) return <Notice tone="error" text={getErrorText(error)} />;

  const otherLesson = joinDetails(
    formatLessonTitle(otherSlot),
    formatWeekday(otherSlot.weekday),
    formatHour(otherSlot.hour),
    formatTimeRange(otherSlot),
  );
  return <Notice tone="error" text={`${getErrorText(error)}\n${otherLesson}`} />;
}
