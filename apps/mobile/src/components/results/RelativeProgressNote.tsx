import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateRelativeProgress, type NetChanges } from '@netrota/core/domain/relativeProgress';
import { useFormatter } from '../../hooks/useFormatter';
import { createTint } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Column } from '../Layout';

function getDirection(change: number): 'up' | 'down' | 'unchanged' {
  if (change === 0) return 'unchanged';
  return change > 0 ? 'up' : 'down';
}

/** On a summary card, explains a change against the institution's average. */
export function RelativeProgressNote({ changes }: { changes: NetChanges }): ReactNode {
  const { t } = useTranslation('analytics');
  const { formatNet, formatSignedNet } = useFormatter();
  const styles = useStyles();
  const progress = calculateRelativeProgress(changes);
  if (!progress) return null;
  const formatClause = (series: 'student' | 'average', change: number): string =>
    t(`relative.${series}.${getDirection(change)}`, { net: formatNet(Math.abs(change)) });
  return (
    <Column style={styles.note}>
      <AppText variant="label" color="onInverse">
        {t('relative.change', { change: formatSignedNet(progress.relativeChange) })}
      </AppText>
      <AppText variant="caption" color="onInverseMuted">
        {t(progress.hasDifferentSign ? 'relative.contrastSentence' : 'relative.sentence', {
          student: formatClause('student', progress.netChange),
          average: formatClause('average', progress.averageChange),
        })}
      </AppText>
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  note: {
    marginTop: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: createTint(colors.onInverseMuted),
  },
}));
