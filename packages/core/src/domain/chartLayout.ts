import { scaleLinear, type ScaleLinear } from 'd3-scale';

export interface ChartPoint {
  value: number;
  /** The dashed line's value, such as the class average. */
  referenceValue?: number | null;
  axisLabel: string;
  title: string;
}

export interface ChartLayout {
  width: number;
  scaleX: ScaleLinear<number, number>;
  scaleY: ScaleLinear<number, number>;
  /** The indexes of the points whose axis labels fit side by side; the last point always has one. */
  labelledIndexes: number[];
}

export const CHART_HEIGHT = 190;
export const CHART_MARGINS = { top: 38, right: 20, bottom: 26, left: 40 };
export const Y_TICK_COUNT = 4;
const MIN_LABEL_SPACING = 52;

export function createChartLayout(points: ChartPoint[], maxValue: number, width: number): ChartLayout {
  const values = points.flatMap((point) => [point.value, point.referenceValue ?? 0]);
  const lastIndex = points.length - 1;
  const plotWidth = Math.max(1, width - CHART_MARGINS.left - CHART_MARGINS.right);
  const labelStep = Math.max(1, Math.ceil((MIN_LABEL_SPACING * lastIndex) / plotWidth));
  return {
    width,
    scaleX: scaleLinear([0, lastIndex], [CHART_MARGINS.left, CHART_MARGINS.left + plotWidth]).clamp(true),
    scaleY: scaleLinear(
      [Math.min(0, ...values), Math.max(maxValue, ...values)],
      [CHART_HEIGHT - CHART_MARGINS.bottom, CHART_MARGINS.top],
    ).nice(),
    labelledIndexes: points.map((_, index) => index).filter((index) => (lastIndex - index) % labelStep === 0),
  };
}
