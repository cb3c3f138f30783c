import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { useServerClock } from './useServerClock';

export function Countdown({ endsAt, clockOffsetMs }: { endsAt: string; clockOffsetMs: number }): ReactNode {
  const { t } = useTranslation('quizzes');
  const remainingSeconds = useServerClock(clockOffsetMs, (serverTime) =>
    Math.max(0, differenceInSeconds(endsAt, serverTime, { roundingMethod: 'ceil' })),
  );
  const days = Math.floor(remainingSeconds / secondsInDay);
  const hours = Math.floor((remainingSeconds % secondsInDay) / secondsInHour);
  const minutes = Math.floor((remainingSeconds % secondsInHour) / secondsInMinute);
  const seconds = remainingSeconds % secondsInMinute;

  if (remainingSeconds === 0) return null;
  if (days > 0) return <Badge icon={Clock} tone="neutral" label={t('countdown.days', { days, hours })} />;
  if (hours > 0)
    return <Badge icon={Clock} tone="warning" label={t('countdown.hours', { hours, minutes })} />;
  return <Badge icon={Clock} tone="error" label={t('countdown.minutes', { minutes, seconds })} />;
}
