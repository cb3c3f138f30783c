import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScreenReaderAlert } from '../hooks/useScreenReaderAlert';
import type { Tone } from '../theme/colors';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

const ICONS: Record<Tone, LucideIcon> = {
  success: CircleCheck,
  warning: Info,
  error: TriangleAlert,
  neutral: Info,
};

interface NoticeProps {
  text: string;
  tone?: Tone;
  onPress?: () => void;
}

export function Notice({ text, tone = 'neutral', onPress }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const isAlert = tone === 'error' && !onPress;
  useScreenReaderAlert(isAlert ? text : null);
  const style = [styles.notice, { backgroundColor: colors[`${tone}Fill`] }];
  const content = (
    <>
      <Icon icon={ICONS[tone]} color={tone} size={18} />
      <AppText variant="label" color={tone} isFlexible>
        {text}
      </AppText>
    </>
  );
  if (!onPress)
    return (
      <View role={isAlert ? 'alert' : undefined} style={style}>
        {content}
      </View>
    );
  return (
    <PressableScale onPress={onPress} style={style}>
      {content}
      <Icon icon={ChevronRight} color={tone} size={18} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.control,
  },
});
