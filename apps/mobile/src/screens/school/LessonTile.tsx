import type { LessonSummary } from '@netrota/core/api/schoolLessons';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import type { ColorName } from '../../theme/colors';
import { joinDetails } from '../../utils/joinDetails';
import { GridTile, GridTileText } from '../schedule/GridTile';
import { useLessonFormatter } from '../schedule/useLessonFormatter';
import { getAttendanceState, STATE_APPEARANCES, STATE_ICON_SIZE } from './attendanceAppearance';
import { useOpenLesson } from './useOpenLesson';

interface LessonTileProps {
  lesson: LessonSummary;
  color?: ColorName;
  isCurrent: boolean;
}

export function LessonTile({ lesson, color, isCurrent }: LessonTileProps): ReactNode {
  const { t } = useTranslation('school');
  const { abbreviateSubject, formatLessonDate, formatLessonTitle } = useLessonFormatter();
  const openLesson = useOpenLesson();
  const state = getAttendanceState(lesson);
  const appearance = state && STATE_APPEARANCES[state];
  const icon = isCurrent && !lesson.batch ? Clock : appearance?.icon;
  return (
    <GridTile
      accessibilityLabel={joinDetails(
        formatLessonDate(lesson),
        formatLessonTitle(lesson),
        state && t(`states.${state}`),
      )}
      color={isCurrent ? 'primary' : color}
      onPress={() => openLesson(lesson)}
    >
      <GridTileText
        title={lesson.className}
        subtitle={abbreviateSubject(lesson.subjectId)}
        color={isCurrent ? 'onPrimary' : 'onSurface'}
      />
      <View style={styles.stateIcon}>
        {icon && (
          <Icon icon={icon} color={isCurrent ? 'onPrimaryAccent' : appearance?.tone} size={STATE_ICON_SIZE} />
        )}
      </View>
    </GridTile>
  );
}

const styles = StyleSheet.create({ stateIcon: { height: STATE_ICON_SIZE } });
