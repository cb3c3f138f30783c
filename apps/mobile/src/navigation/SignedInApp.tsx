import { NavigationContainer } from '@react-navigation/native';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState, type ReactNode } from 'react';
import type { Profile } from '@netrota/core/api/auth';
import { useServices } from '../hooks/useServices';
import { UserContext } from '../hooks/useUser';
import { accountScreens } from '../screens/account/screens';
import { analyticsScreens } from '../screens/analytics/screens';
import { answerKeysScreens } from '../screens/answerKeys/screens';
import { examsScreens } from '../screens/exams/screens';
import { importsScreens } from '../screens/imports/screens';
import { institutionScreens } from '../screens/institution/screens';
import { notificationsScreens } from '../screens/notifications/screens';
import { peopleScreens } from '../screens/people/screens';
import { programScreens } from '../screens/program/screens';
import { quizzesScreens } from '../screens/quizzes/screens';
import { reportCardsScreens } from '../screens/reportCards/screens';
import { resultsScreens } from '../screens/results/screens';
import { scheduleScreens } from '../screens/schedule/screens';
import { schoolScreens } from '../screens/school/screens';
import { createQueryClient } from '../services/queryClient';
import { createPersistOptions } from '../services/queryPersistence';
import { MainDrawer } from './MainDrawer';
import { navigationRef, Stack } from './routes';
import { useNavigationTheme } from './useNavigationTheme';

// From iOS 26 on, a swipe anywhere goes back by default, which would include scrubbing a chart.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/** Mounted once per user, so no cached query can reach the next user. */
export function SignedInApp({ user }: { user: Profile }): ReactNode {
  const services = useServices();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(services, user.id));
  return (
    <UserContext value={user}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <NavigationContainer ref={navigationRef} theme={useNavigationTheme()}>
          <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
            <Stack.Screen name="Main" component={MainDrawer} />
            {accountScreens}
            {analyticsScreens}
            {answerKeysScreens}
            {examsScreens}
            {importsScreens}
            {institutionScreens}
            {notificationsScreens}
            {peopleScreens}
            {programScreens}
            {quizzesScreens}
            {reportCardsScreens}
            {resultsScreens}
            {scheduleScreens}
            {schoolScreens}
          </Stack.Navigator>
        </NavigationContainer>
      </PersistQueryClientProvider>
    </UserContext>
  );
}
