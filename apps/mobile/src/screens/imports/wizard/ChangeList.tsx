import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { RADII, SPACING } from '../../../theme/metrics';
import { createStyleHook } from '../../../theme/useTheme';

interface ChangeListProps {
  changes: { label: string; previous: string; next: string }[];
  warning?: string;
}

/** The stored values that an import replaces, each beside its new value. */
export function ChangeList({ changes, warning }: ChangeListProps): ReactNode {
  const { t } = useTranslation('imports');
  const styles = useStyles();
  if (changes.length === 0 && !warning) return null;
  return (
    <Column gap="xs" style={styles.list}>
      {changes.map((change) => (
        <Row
          key={change.label}
          accessible
          role="group"
          aria-label={t('preview.change', change)}
          justify="space-between"
          isWrapping
          style={styles.change}
        >
          <AppText variant="label">{change.label}</AppText>
          <Row gap="xs">
            <AppText variant="caption">{change.previous}</AppText>
            <Icon icon={ArrowRight} color="onSurfaceMuted" size={14} />
            <AppText variant="label">{change.next}</AppText>
          </Row>
        </Row>
      ))}
      {warning ? (
        <AppText variant="label" color="warning">
          {warning}
        </AppText>
      ) : null}
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  list: {
    marginBottom: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceMuted,
  },
  change: { columnGap: SPACING.sm },
}));
