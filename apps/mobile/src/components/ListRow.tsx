import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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
  children,
  onPress,
  selection,
  isDisabled,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <Column isFlexible>
        <AppText variant="rowTitle">{title}</AppText>
        {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
        {children}
      </Column>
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
});
