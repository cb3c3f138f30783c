import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Row } from './Layout';
import { PressableScale } from './PressableScale';

interface SectionHeaderProps {
  title: string;
  leading?: ReactNode;
  detail?: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, leading, detail, action }: SectionHeaderProps): ReactNode {
  return (
    <Row gap="sm" style={styles.header}>
      {leading}
      <AppText role="heading" variant="heading" isFlexible>
        {title}
      </AppText>
      {detail ? (
        <AppText variant="label" color="onSurfaceMuted">
          {detail}
        </AppText>
      ) : null}
      {action && (
        <PressableScale
          aria-label={`${title}: ${action.label}`}
          onPress={action.onPress}
          style={styles.action}
        >
          <AppText variant="label" color="onSurfaceMuted">
            {action.label}
          </AppText>
        </PressableScale>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The row is as high as its touch target; the negative margins keep the heading close to its card.
  header: { minHeight: MIN_TOUCH_SIZE, marginTop: -SPACING.xs, marginBottom: -SPACING.sm },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
