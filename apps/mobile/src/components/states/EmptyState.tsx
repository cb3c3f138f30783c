import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Button, type ButtonProps } from '../Button';
import { Column } from '../Layout';
import { Illustration } from './Illustration';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <Column gap="xl" align="center" style={styles.container}>
      <Illustration icon={icon} />
      <Column gap="sm" style={styles.text}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText variant="paragraph" color="onSurfaceMuted" align="center">
          {message}
        </AppText>
      </Column>
      {action && (
        <Column style={styles.action}>
          <Button {...action} />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: 64, paddingBottom: SPACING.xl, paddingHorizontal: SPACING.lg },
  text: { alignSelf: 'stretch' },
  action: { minWidth: 200 },
});
