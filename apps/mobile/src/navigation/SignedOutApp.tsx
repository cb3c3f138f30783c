import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { authScreens } from '../screens/auth/screens';
import { createQueryClient } from '../services/queryClient';
import { navigationRef, Stack } from './routes';
import { useNavigationTheme } from './useNavigationTheme';

export function SignedOutApp(): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <NavigationContainer ref={navigationRef} theme={useNavigationTheme()}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>{authScreens}</Stack.Navigator>
      </NavigationContainer>
    </QueryClientProvider>
  );
}
