import { createNavigationContainerRef, type NavigatorScreenParams } from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountParamList } from '../screens/account/screens';
import type { AnalyticsParamList, AnalyticsTabParamList } from '../screens/analytics/screens';
import type { AnswerKeysParamList } from '../screens/answerKeys/screens';
import type { AuthParamList } from '../screens/auth/screens';
import type { ExamsParamList } from '../screens/exams/screens';
import type { ImportsParamList } from '../screens/imports/screens';
import type { InstitutionParamList, InstitutionTabParamList } from '../screens/institution/screens';
import type { NotificationsParamList } from '../screens/notifications/screens';
import type { PeopleParamList, PeopleTabParamList } from '../screens/people/screens';
import type { ProgramParamList, ProgramTabParamList } from '../screens/program/screens';
import type { QuizzesParamList, QuizzesTabParamList } from '../screens/quizzes/screens';
import type { ReportCardsParamList } from '../screens/reportCards/screens';
import type { ResultsParamList, ResultsTabParamList } from '../screens/results/screens';
import type { ScheduleParamList } from '../screens/schedule/screens';
import type { SchoolParamList, SchoolTabParamList } from '../screens/school/screens';

export type TabParamList = { Home: undefined; Coach: undefined } & AnalyticsTabParamList &
  InstitutionTabParamList &
  PeopleTabParamList &
  ProgramTabParamList &
  QuizzesTabParamList &
  ResultsTabParamList &
  SchoolTabParamList;

export type DrawerParamList = { Tabs: NavigatorScreenParams<TabParamList> | undefined };

export type StackParamList = { Main: NavigatorScreenParams<DrawerParamList> | undefined } & AccountParamList &
  AnalyticsParamList &
  AnswerKeysParamList &
  AuthParamList &
  ExamsParamList &
  ImportsParamList &
  InstitutionParamList &
  NotificationsParamList &
  PeopleParamList &
  ProgramParamList &
  QuizzesParamList &
  ReportCardsParamList &
  ResultsParamList &
  ScheduleParamList &
  SchoolParamList;

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<StackParamList, Name>;

declare global {
  namespace ReactNavigation {
    // A tab's name works from inside any tab. From a stack screen, navigate through Main and Tabs.
    interface RootParamList extends StackParamList, TabParamList {}
  }
}

export const Stack = createNativeStackNavigator<StackParamList>();

/** Navigates from outside a screen. */
export const navigationRef = createNavigationContainerRef<StackParamList>();
