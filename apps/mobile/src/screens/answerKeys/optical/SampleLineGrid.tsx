import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { containsOffset, type Span } from '@netrota/core/domain/opticalLayout';
import { AppText } from '../../../components/AppText';
import { Column, Row } from '../../../components/Layout';
import { createStyleHook } from '../../../theme/useTheme';

const COLUMN_COUNT = 20;
const RULER_POSITIONS = [5, 10, 15, 20];

interface SampleLineGridProps {
  line: string;
  spans: Span[];
  activeSpan?: Span | null;
}

/** A line of the file, one character per cell. Each row starts with the 1-based position of its first character. */
export function SampleLineGrid({ line, spans, activeSpan }: SampleLineGridProps): ReactNode {
  const { t } = useTranslation('answerKeys');
  const styles = useStyles();
  const rowOffsets = Array.from(
    { length: Math.ceil(line.length / COLUMN_COUNT) },
    (_, index) => index * COLUMN_COUNT,
  );

  // The cells cannot grow, so their text does not scale. The field's value is also shown as scalable text.
  function renderCell(offset: number): ReactNode {
    const isActive = activeSpan && containsOffset(activeSpan, offset);
    const isRead = spans.some((span) => containsOffset(span, offset));
    return (
      <AppText
        key={offset}
        variant="tiny"
        color={isActive ? 'onPrimary' : 'onSurface'}
        align="center"
        allowFontScaling={false}
        style={[styles.cell, isRead && styles.readCell, isActive && styles.activeCell]}
      >
        {line[offset]}
      </AppText>
    );
  }

  return (
    <Column accessible role="img" aria-label={`${t('layout.sampleLine')}: ${line}`} gap="xs">
      <Row style={styles.ruler}>
        {RULER_POSITIONS.map((position) => (
          <AppText
            key={position}
            variant="tiny"
            color="onSurfaceMuted"
            align="right"
            allowFontScaling={false}
            isFlexible
          >
            {position}
          </AppText>
        ))}
      </Row>
      {rowOffsets.map((rowOffset) => (
        <Row key={rowOffset}>
          <AppText variant="tiny" color="onSurfaceMuted" allowFontScaling={false} style={styles.position}>
            {rowOffset + 1}
          </AppText>
          {Array.from({ length: COLUMN_COUNT }, (_, index) => renderCell(rowOffset + index))}
        </Row>
      ))}
    </Column>
  );
}

const POSITION_WIDTH = 24;
const CELL_HEIGHT = 20;

const useStyles = createStyleHook((colors) => ({
  ruler: { marginLeft: POSITION_WIDTH },
  position: { width: POSITION_WIDTH },
  cell: {
    flex: 1,
    height: CELL_HEIGHT,
    lineHeight: CELL_HEIGHT,
    marginLeft: 1,
    backgroundColor: colors.surfaceMuted,
  },
  readCell: { backgroundColor: colors.successFill },
  activeCell: { backgroundColor: colors.primary },
}));
