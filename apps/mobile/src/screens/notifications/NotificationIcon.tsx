import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Megaphone from 'lucide-react-native/icons/megaphone';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import UserX from 'lucide-react-native/icons/user-x';
import type { ComponentProps, ReactNode } from 'react';
import type { Notification } from '@netrota/core/api/notifications';
import type { NotificationKind } from '@netrota/core/domain/notifications';
import { IconTile } from '../../components/IconTile';

const TILES_BY_KIND: Record<NotificationKind, ComponentProps<typeof IconTile>> = {
  absence: { icon: UserX, color: 'error' },
  exam: { icon: ChartLine, color: 'blue' },
  homework: { icon: NotebookPen, color: 'amber' },
  program: { icon: CalendarCheck, color: 'success' },
  general: { icon: Megaphone, color: 'violet' },
};

export function NotificationIcon({
  notification: { kind, target },
}: {
  notification: Notification;
}): ReactNode {
  if (target?.type === 'quiz') return <IconTile icon={ListChecks} color="cyan" />;
  if (target?.type === 'lesson') return <IconTile icon={ClipboardCheck} color="error" />;
  return <IconTile {...TILES_BY_KIND[kind]} />;
}
