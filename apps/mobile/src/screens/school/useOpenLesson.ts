import type { LessonKey } from '@netrota/core/api/schoolLessons';
import { useNavigation } from '@react-navigation/native';

export function useOpenLesson(): (lesson: LessonKey) => void {
  const navigation = useNavigation();
  return ({ slotId, date }) => navigation.navigate('Lesson', { slotId, date });
}
