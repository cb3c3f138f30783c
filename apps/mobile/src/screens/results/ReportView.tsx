import type { ReactNode } from 'react';
import type { ProgressReport, ReportScope } from '@netrota/core/api/results';
import { EmptyScope } from '../../components/results/EmptyScope';
import { ScreenScroll } from '../../components/screen/ScreenScroll';
import { QueryView } from '../../components/states/QueryView';
import type { SkeletonBlock } from '../../components/states/Skeleton';
import { useProgress } from '../../hooks/queries/useResults';

export interface ReportSelection {
  studentId: string;
  scope: ReportScope;
}

interface ReportViewProps extends ReportSelection {
  skeleton: SkeletonBlock[];
  /** A new value returns the content to its top. */
  scrollKey?: number;
  children: (report: ProgressReport) => ReactNode;
}

/** Loads the report that Progress and the Strength map share, and handles a scope without exams. */
export function ReportView({ studentId, scope, skeleton, scrollKey, children }: ReportViewProps): ReactNode {
  const reportQuery = useProgress(studentId, scope);
  return (
    <QueryView query={reportQuery} skeleton={skeleton}>
      {(report) => (
        <ScreenScroll key={scrollKey}>
          {report.examCount === 0 ? <EmptyScope /> : children(report)}
        </ScreenScroll>
      )}
    </QueryView>
  );
}
