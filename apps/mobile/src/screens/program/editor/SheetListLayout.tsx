import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../../components/Layout';
import { SPACING } from '../../../theme/metrics';

/** Controls above a sheet's list. The fixed height keeps them in place when the list's length changes. */
export function SheetListLayout({ header, children }: { header: ReactNode; children: ReactNode }): ReactNode {
  return (
    <Column gap="md" style={styles.container}>
      <Column gap="md" style={styles.header}>
        {header}
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { height: 560, flexShrink: 1, overflow: 'hidden' },
  header: { paddingHorizontal: SPACING.lg },
});
