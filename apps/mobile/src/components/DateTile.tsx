import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatter } from '../hooks/useFormatter';
import { RADII, SPACING } from '../theme/metrics';
import { createStyleHook } from '../theme/useTheme';
import { AppText } from './AppText';

export function DateTile({ date }: { date: string }): ReactNode {
  const styles = useStyles();
  const { formatDate } = useFormatter();
  return (
    <View style={styles.tile}>
      <AppText variant="rowTitle">{formatDate(date, 'dayOfMonth')}</AppText>
      <AppText variant="tiny" color="onSurfaceMuted">
        {formatDate(date, 'shortMonth')}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  tile: {
    minWidth: 40,
    alignItems: 'center',
    padding: SPACING.xs,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceMuted,
  },
}));
