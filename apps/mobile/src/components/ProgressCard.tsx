import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createTint } from '../theme/colors';
import { RADII } from '../theme/metrics';
import { createStyleHook } from '../theme/useTheme';
import { AppText } from './AppText';
import { Card } from './Card';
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
  const styles = useStyles();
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
      <View aria-hidden style={styles.track}>
        <View style={[styles.fill, { width: `${(100 * doneCount) / totalCount}%` }]} />
      </View>
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: { borderRadius: RADII.pill, backgroundColor: createTint(colors.onInverse) },
  fill: { height: 8, borderRadius: RADII.pill, backgroundColor: colors.highlight },
}));
