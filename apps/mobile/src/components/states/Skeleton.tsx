import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { RADII, SPACING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/useTheme';
import { Card, CardList } from '../Card';
import { ICON_TILE_SIZE } from '../IconTile';
import { Column, Row } from '../Layout';

const PULSE_DURATION_MS = 800;
const ROW_TITLE_WIDTHS = ['60%', '45%', '70%', '50%', '65%'] as const;

function SummarySkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Card variant="summary" gap="lg">
      <View style={[styles.shape, styles.line]} />
      <View style={[styles.shape, styles.figure]} />
      <View style={[styles.shape, styles.line]} />
    </Card>
  );
}

function ChartSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Card gap="lg">
      <View style={[styles.shape, styles.figure]} />
      <View style={[styles.shape, styles.chart]} />
    </Card>
  );
}

function TilesSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="sm">
      {[0, 1, 2].map((index) => (
        <View key={index} style={[styles.shape, styles.tile]} />
      ))}
    </Row>
  );
}

function RowsSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <CardList>
      {ROW_TITLE_WIDTHS.map((width) => (
        <Row key={width} gap="md" style={styles.row}>
          <View style={[styles.shape, styles.icon]} />
          <Column isFlexible gap="sm">
            <View style={[styles.shape, styles.line, { width }]} />
            <View style={[styles.shape, styles.line]} />
          </Column>
        </Row>
      ))}
    </CardList>
  );
}

function BubblesSkeleton(): ReactNode {
  const styles = useStyles();
  return [0, 1].map((index) => (
    <Column key={index} gap="md">
      <View style={[styles.shape, styles.question]} />
      <View style={[styles.shape, styles.reply]} />
    </Column>
  ));
}

const BLOCK_COMPONENTS = {
  bubbles: BubblesSkeleton,
  summary: SummarySkeleton,
  chart: ChartSkeleton,
  tiles: TilesSkeleton,
  rows: RowsSkeleton,
};
export type SkeletonBlock = keyof typeof BLOCK_COMPONENTS;

/** Draws `blocks` from top to bottom, as an outline of the layout that is loading. */
export function Skeleton({ blocks }: { blocks: SkeletonBlock[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.7, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.container, animatedStyle]}
    >
      {blocks.map((block, index) => {
        const Block = BLOCK_COMPONENTS[block];
        return <Block key={index} />;
      })}
    </Animated.View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { gap: SPACING.md },
  row: { paddingVertical: SPACING.md },
  shape: { backgroundColor: `${colors.outline}2E`, borderRadius: RADII.control },
  line: { width: '35%', height: 12 },
  figure: { width: '45%', height: 40 },
  chart: { height: 180 },
  question: { alignSelf: 'flex-end', width: '55%', height: 44 },
  reply: { width: '80%', height: 110 },
  tile: { flex: 1, height: 96 },
  icon: { width: ICON_TILE_SIZE, height: ICON_TILE_SIZE },
}));
