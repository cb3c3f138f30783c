import { useWindowDimensions, type DimensionValue } from 'react-native';

const MIN_THREE_COLUMN_WIDTH = 360;

/** The cell width of a three-column grid, which has two columns on a narrow screen or with large text. */
export function useGridCellWidth(): DimensionValue {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_THREE_COLUMN_WIDTH ? '33.33%' : '50%';
}
