import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { Card } from './Card';
import { StackedBar } from './charts/Bars';
import { Row } from './Layout';

interface ProgressCardProps {
  title?: string;
  doneCount: number;
  totalCount: number;
  /** Follows `doneCount`: "/ 4 steps done". */
  caption: string;
}

/** A summary card that leads with how much of a task is done. */
export function ProgressCard({ title, doneCount, totalCount, caption }: ProgressCardProps): ReactNode {
  return (
    <Card variant="summary" gap="xs">
      {title ? (
        <AppText role="heading" variant="heading" color="onInverse">
          {title}
        </AppText>
      ) : null}
      <Row gap="sm" align="baseline" isWrapping>
        <AppText variant="display" color="onInverse">
          {doneCount}
        </AppText>
        <AppText variant="caption" color="onInverseMuted">
          {caption}
        </AppText>
      </Row>
      <StackedBar
        segments={[
          { value: doneCount, color: 'highlight' },
          { value: totalCount - doneCount, color: 'outline' },
        ]}
      />
    </Card>
  );
}
