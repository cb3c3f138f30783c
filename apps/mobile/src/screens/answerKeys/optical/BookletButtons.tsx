import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { RowError } from '@netrota/core/api/importSchemas';
import { BOOKLETS, type Booklet } from '@netrota/core/domain/answerKey';
import { Button } from '../../../components/Button';
import { Column, Row } from '../../../components/Layout';
import { useFormatter } from '../../../hooks/useFormatter';
import { SPACING } from '../../../theme/metrics';

/** Resolves a `missing_booklet` error. Each button shows the net that its booklet gives. */
export function BookletButtons({
  error,
  onSelect,
}: {
  error: RowError;
  onSelect: (booklet: Booklet) => void;
}): ReactNode {
  const { t } = useTranslation('answerKeys');
  const { formatNet } = useFormatter();
  return (
    <Row gap="sm" style={styles.buttons}>
      {BOOKLETS.map((booklet) => (
        <Column key={booklet} isFlexible>
          <Button
            variant="secondary"
            isCompact
            label={t('bookletNet', { booklet, net: formatNet(Number(error.details[`net${booklet}`])) })}
            onPress={() => onSelect(booklet)}
          />
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ buttons: { paddingBottom: SPACING.md } });
