import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { CONTROL_HEIGHT, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { CheckMark } from './CheckMark';
import { Icon } from './Icon';
import { Column } from './Layout';
import { PressableScale } from './PressableScale';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shown before `trailing`, or below the subtitle in the compact layout. */
  badge?: ReactNode;
  /** Shown below the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  /** Makes the row a checkbox or radio button, with a check mark in place of the chevron. */
  selection?: { role: 'checkbox' | 'radio'; isChecked: boolean };
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  badge,
  children,
  onPress,
  selection,
  isDisabled,
}: ListRowProps): ReactNode {
  const isCompact = useIsCompactLayout();
  const content = (
    <>
      {leading}
      <Column isFlexible>
        <AppText variant="rowTitle">{title}</AppText>
        {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
        {children}
        {isCompact && badge ? <View style={styles.badgeLine}>{badge}</View> : null}
      </Column>
      {!isCompact && badge}
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <PressableScale
      role={selection?.role ?? 'button'}
      aria-checked={selection?.isChecked}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      {selection ? (
        <CheckMark isChecked={selection.isChecked} />
      ) : (
        <Icon icon={ChevronRight} color="onSurfaceMuted" />
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  badgeLine: { alignItems: 'flex-start', paddingTop: SPACING.xs },
});
