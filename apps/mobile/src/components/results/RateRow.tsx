import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme/metrics';
import { getStrengthTone } from '../../theme/strengthAppearance';
import { AppText } from '../AppText';
import { ProgressBar } from '../charts/Bars';
import { Column, Row } from '../Layout';
import { PressableScale } from '../PressableScale';

interface RateRowProps {
  title: string;
  detail: string;
  percent: number;
  onPress: () => void;
}

/** A subject or topic with its success rate as a bar. */
export function RateRow({ title, detail, percent, onPress }: RateRowProps): ReactNode {
  const { formatPercent } = useFormatter();
  return (
    <PressableScale onPress={onPress} style={styles.row}>
      <Column isFlexible gap="sm">
        <Row gap="sm">
          <AppText variant="rowTitle" isFlexible>
            {title}
          </AppText>
          <AppText variant="caption">{detail}</AppText>
        </Row>
        <ProgressBar percent={percent} color={`${getStrengthTone(percent)}Bar`} />
      </Column>
      <AppText variant="rowTitle" align="right" style={styles.percent}>
        {formatPercent(percent)}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.md },
  percent: { minWidth: 44 },
});
