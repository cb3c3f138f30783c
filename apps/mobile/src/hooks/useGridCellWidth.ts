import type { DimensionValue } from 'react-native';
import { useIsCompactLayout } from './useIsCompactLayout';

/** The cell width of a three-column grid, which has two columns in the compact layout. */
export function useGridCellWidth(): DimensionValue {
  return useIsCompactLayout() ? '50%' : '33.33%';
}
