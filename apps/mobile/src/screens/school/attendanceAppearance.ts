import type { LessonSummary } from '@netrota/core/api/schoolLessons';
import type { AttendanceMark, BatchStatus } from '@netrota/core/domain/attendance';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { Tone } from '../../theme/colors';

export type AttendanceState = BatchStatus | 'missing';

export const ATTENDANCE_STATES: AttendanceState[] = ['submitted', 'missing', 'approved', 'rejected'];

export const STATE_ICON_SIZE = 14;

export const STATE_APPEARANCES: Record<AttendanceState, { tone: Tone; icon: LucideIcon }> = {
  submitted: { tone: 'neutral', icon: Hourglass },
  missing: { tone: 'warning', icon: CircleDashed },
  approved: { tone: 'success', icon: Check },
  rejected: { tone: 'error', icon: TriangleAlert },
};

export const MARK_TONES: Record<AttendanceMark, Tone> = {
  present: 'success',
  absent: 'error',
  late: 'warning',
  excused: 'neutral',
};

/** `null` for a lesson that needs no attendance yet. */
export function getAttendanceState({ batch, isAttendanceMissing }: LessonSummary): AttendanceState | null {
  return batch?.status ?? (isAttendanceMissing ? 'missing' : null);
}
