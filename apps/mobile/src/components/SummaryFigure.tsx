import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { Column } from './Layout';

/** The gold figure at the right edge of a summary card. */
export function SummaryFigure({ value, label }: { value: string; label: string }): ReactNode {
  return (
    <Column align="flex-end">
      <AppText variant="title" color="highlight">
        {value}
      </AppText>
      <AppText variant="caption" color="onInverseMuted">
        {label}
      </AppText>
    </Column>
  );
}
