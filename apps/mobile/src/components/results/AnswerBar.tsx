import type { ReactNode } from 'react';
import type { AnswerCounts } from '@netrota/core/domain/net';
import { StackedBar } from '../charts/Bars';

export function AnswerBar({ counts }: { counts: AnswerCounts }): ReactNode {
  return (
    <StackedBar
      segments={[
        { value: counts.correct, color: 'successBar' },
        { value: counts.wrong, color: 'errorBar' },
        { value: counts.blank, color: 'neutralBar' },
      ]}
    />
  );
}
