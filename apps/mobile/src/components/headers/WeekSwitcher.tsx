import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addDaysToDate } from '@netrota/core/domain/dates';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { usePillStyles } from './PillButton';

interface WeekSwitcherProps {
  weekStart: string;
  onChange: (weekStart: string) => void;
}

export function WeekSwitcher({ weekStart, onChange }: WeekSwitcherProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const styles = usePillStyles();
  const weekEnd = addDaysToDate(weekStart, 6);
  const isSingleMonth = formatDate(weekStart, 'shortMonth') === formatDate(weekEnd, 'shortMonth');
  return (
    <View style={styles.pill}>
      <IconButton
        variant="plain"
        icon={ChevronLeft}
        accessibilityLabel={t('previousWeek')}
        onPress={() => onChange(addDaysToDate(weekStart, -7))}
      />
      <AppText variant="label">{`${formatDate(weekStart, isSingleMonth ? 'dayOfMonth' : 'short')}–${formatDate(weekEnd, 'short')}`}</AppText>
      <IconButton
        variant="plain"
        icon={ChevronRight}
        accessibilityLabel={t('nextWeek')}
        onPress={() => onChange(addDaysToDate(weekStart, 7))}
      />
    </View>
  );
}
