import type { Slot } from '@netrota/core/api/schedule';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { useFormatter } from '../../hooks/useFormatter';
import { getSubjectAppearance } from '../../theme/subjectAppearance';
import { joinDetails } from '../../utils/joinDetails';
import { GridTile, GridTileText } from './GridTile';
import { useLessonFormatter } from './useLessonFormatter';

interface SlotTileProps {
  weekday: number;
  hour: number;
  slot?: Slot;
  onPress: () => void;
}

/** "Murat Erdem" becomes "M.E." */
function abbreviateName(fullName: string): string {
  return fullName.replace(/(\S)\S*\s*/gu, '$1.');
}

export function SlotTile({ weekday, hour, slot, onPress }: SlotTileProps): ReactNode {
  const { t } = useTranslation('schedule');
  const { formatSubject } = useFormatter();
  const { abbreviateSubject, formatHour, formatWeekday } = useLessonFormatter();
  const cellName = joinDetails(formatWeekday(weekday), formatHour(hour));
  if (!slot) {
    return (
      <GridTile accessibilityLabel={joinDetails(cellName, t('form.create'))} onPress={onPress}>
        <Icon icon={Plus} color="outline" size={16} />
      </GridTile>
    );
  }
  return (
    <GridTile
      accessibilityLabel={joinDetails(cellName, formatSubject(slot.subjectId), slot.teacherName)}
      color={getSubjectAppearance(slot.subjectId).color}
      onPress={onPress}
    >
      <GridTileText
        title={abbreviateSubject(slot.subjectId)}
        subtitle={slot.teacherName ? abbreviateName(slot.teacherName) : '–'}
      />
    </GridTile>
  );
}
