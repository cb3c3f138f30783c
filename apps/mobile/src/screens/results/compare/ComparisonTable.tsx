import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { ResultDetail } from '@netrota/core/api/results';
import { AppText } from '../../../components/AppText';
import { CardList } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { useFormatter } from '../../../hooks/useFormatter';
import { SPACING } from '../../../theme/metrics';
import { createStyleHook } from '../../../theme/useTheme';
import { compareSubjects, listComparableTotals } from './comparison';

const LABEL_WIDTH = 104;
const MIN_CELL_WIDTH = 60;
const HORIZONTAL_PADDING = 4 * SPACING.lg;

/** The label moves above the cells when they would not fit beside it. */
function TableRow({ label, cells }: { label: string; cells: ReactNode[] }): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isInline = LABEL_WIDTH + cells.length * MIN_CELL_WIDTH * fontScale <= width - HORIZONTAL_PADDING;
  const Container = isInline ? Row : Column;
  return (
    <Container gap="xs" style={styles.row}>
      {(isInline || label !== '') && (
        <AppText variant="label" style={isInline && styles.inlineLabel}>
          {label}
        </AppText>
      )}
      <Row isFlexible={isInline} align="stretch">
        {cells.map((cell, index) => (
          <Column key={index} isFlexible justify="flex-end">
            {cell}
          </Column>
        ))}
      </Row>
    </Container>
  );
}

function NetCell({ net, rankedNets }: { net: number | null; rankedNets: (number | null)[] }): ReactNode {
  const { t } = useTranslation('results');
  const { formatNet } = useFormatter();
  const styles = useStyles();
  const isBest = net === Math.max(...rankedNets.filter((rankedNet) => rankedNet !== null));
  const text = net === null ? '–' : formatNet(net);
  return (
    <View style={[styles.cell, isBest && styles.bestCell]}>
      <AppText
        variant={isBest ? 'label' : 'caption'}
        color={isBest ? 'success' : 'onSurface'}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        accessibilityHint={isBest ? t('compare.best') : undefined}
      >
        {text}
      </AppText>
    </View>
  );
}

export function ComparisonTable({ results }: { results: ResultDetail[] }): ReactNode {
  const { t } = useTranslation('results');
  const { formatDate, formatSubject } = useFormatter();
  const headerCells = results.map((result) => (
    <Column key={result.examId}>
      <AppText variant="tiny" align="center" numberOfLines={4}>
        {result.title}
      </AppText>
      <AppText variant="tiny" color="onSurfaceMuted" align="center">
        {formatDate(result.date, 'short')}
      </AppText>
      {result.isPartial && (
        <AppText variant="tiny" color="warning" align="center">
          {t('partial')}
        </AppText>
      )}
    </Column>
  ));
  const totalCells = results.map((result) => (
    <NetCell
      key={result.examId}
      net={result.totalNet}
      rankedNets={result.isPartial ? [] : listComparableTotals(results)}
    />
  ));
  return (
    <CardList>
      <TableRow label="" cells={headerCells} />
      {compareSubjects(results).map(({ subjectId, nets }) => (
        <TableRow
          key={subjectId}
          label={formatSubject(subjectId)}
          cells={nets.map((net, index) => (
            <NetCell key={index} net={net} rankedNets={nets} />
          ))}
        />
      ))}
      <TableRow label={t('total')} cells={totalCells} />
    </CardList>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { paddingVertical: 10 },
  inlineLabel: { width: LABEL_WIDTH },
  cell: { marginHorizontal: 2, paddingVertical: 7, borderRadius: 8 },
  bestCell: { backgroundColor: colors.successFill },
}));
