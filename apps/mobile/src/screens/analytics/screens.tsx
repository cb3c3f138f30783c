import { Stack } from '../../navigation/routes';
import { ClassAnalyticsScreen } from './class/ClassAnalyticsScreen';
import { FollowUpListScreen } from './followUp/FollowUpListScreen';
import { StudentAbsencesScreen } from './student/StudentAbsencesScreen';
import { StudentOverviewScreen } from './student/StudentOverviewScreen';

export type StudentParams = { studentId: string; studentName: string };

export type AnalyticsTabParamList = {
  Classes: undefined;
};

export type AnalyticsParamList = {
  ClassAnalytics: { classId: string };
  StudentOverview: StudentParams;
  StudentAbsences: StudentParams;
  FollowUps: undefined;
};

export const analyticsScreens = (
  <Stack.Group>
    <Stack.Screen name="ClassAnalytics" component={ClassAnalyticsScreen} />
    <Stack.Screen name="StudentOverview" component={StudentOverviewScreen} />
    <Stack.Screen name="StudentAbsences" component={StudentAbsencesScreen} />
    <Stack.Screen name="FollowUps" component={FollowUpListScreen} />
  </Stack.Group>
);
