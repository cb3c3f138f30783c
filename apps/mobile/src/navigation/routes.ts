import { createNavigationContainerRef, type NavigatorScreenParams } from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AuthParamList } from '../screens/auth/screens';
import type { ExamsParamList } from '../screens/exams/screens';
import type { ResultsParamList, ResultsTabParamList } from '../screens/results/screens';

export type TabParamList = { Home: undefined } & ResultsTabParamList;

export type DrawerParamList = { Tabs: NavigatorScreenParams<TabParamList> | undefined };

export type StackParamList = { Main: NavigatorScreenParams<DrawerParamList> | undefined } & AuthParamList &
  ExamsParamList &
  ResultsParamList;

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
