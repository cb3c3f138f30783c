import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Layout';
import { RADII } from '../../theme/metrics';
import { createStyleHook } from '../../theme/useTheme';

export function NumberTile({ number }: { number: number }): ReactNode {
  const styles = useStyles();
  return (
    <Column align="center" justify="center" style={styles.tile}>
      <AppText variant="label">{number}</AppText>
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  tile: { minWidth: 32, minHeight: 32, borderRadius: RADII.control, backgroundColor: colors.surfaceMuted },
}));
