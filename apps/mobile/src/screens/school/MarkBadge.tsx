import type { AttendanceMark } from '@netrota/core/domain/attendance';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { MARK_TONES } from './attendanceAppearance';

/** Names a mark, or with `count` how many there are of it. */
export function MarkBadge({ mark, count }: { mark: AttendanceMark; count?: number }): ReactNode {
  const { t } = useTranslation('school');
  const label = count === undefined ? t(`marks.${mark}`) : t(`markCounts.${mark}`, { count });
  return <Badge tone={MARK_TONES[mark]} label={label} />;
}
