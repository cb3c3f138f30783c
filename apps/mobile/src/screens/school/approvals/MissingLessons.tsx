import type { ReactNode } from 'react';
import { ScreenList } from '../../../components/screen/ScreenList';
import { QueryView } from '../../../components/states/QueryView';
import { useLessons } from '../../../hooks/queries/useLessons';
import { useToday } from '../../../hooks/useTurkeyClock';
import { LessonRow } from '../LessonRow';
import { EmptyApprovals } from './EmptyApprovals';

export function MissingLessons(): ReactNode {
  const lessonsQuery = useLessons(useToday(), 1);
  return (
    <QueryView query={lessonsQuery} skeleton={['rows']}>
      {({ items }) => (
        <ScreenList
          items={items.filter((lesson) => lesson.isAttendanceMissing)}
          getKey={(lesson) => lesson.slotId}
          renderItem={(lesson) => <LessonRow lesson={lesson} />}
          empty={<EmptyApprovals state="missing" />}
        />
      )}
    </QueryView>
  );
}
