import type { Homework, LessonKey } from '@netrota/core/api/schoolLessons';
import { Stack } from '../../navigation/routes';
import type { AttendanceState } from './attendanceAppearance';
import { HomeworkDetailScreen } from './homework/HomeworkDetailScreen';
import { HomeworkFormScreen } from './homework/HomeworkFormScreen';
import { LessonScreen } from './lesson/LessonScreen';

export type SchoolTabParamList = {
  School: { segment?: 'absences' | 'topics' | 'homework' } | undefined;
  Schedule: undefined;
  Approvals: { segment?: AttendanceState } | undefined;
};

export type SchoolParamList = {
  Lesson: LessonKey;
  HomeworkDetail: { homeworkId: string };
  HomeworkForm: LessonKey & { homework?: Homework };
};

export const schoolScreens = (
  <Stack.Group>
    <Stack.Screen
      name="Lesson"
      component={LessonScreen}
      getId={({ params }) => `${params.slotId}/${params.date}`}
    />
    <Stack.Screen name="HomeworkDetail" component={HomeworkDetailScreen} />
    <Stack.Screen name="HomeworkForm" component={HomeworkFormScreen} />
  </Stack.Group>
);
