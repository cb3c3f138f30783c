import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MissedLesson } from '@netrota/core/domain/missedLessons';
import { useFormatter } from '../../hooks/useFormatter';
import { Notice } from '../Notice';

/** Names the dates of `lessons` (newest first); renders nothing without any. */
export function MissedLessonsNotice({ lessons }: { lessons: MissedLesson[] }): ReactNode {
  const { t } = useTranslation('analytics');
  const { formatDate } = useFormatter();
  if (lessons.length === 0) return null;
  const dates = [...new Set(lessons.map((lesson) => formatDate(lesson.date, 'medium')))].reverse();
  return (
    <Notice
      tone="warning"
      text={`${t('missed.sentence', { count: lessons.length })}:\n${dates.join(', ')}`}
    />
  );
}
