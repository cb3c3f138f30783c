import { Stack } from '../../navigation/routes';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { DeletionRequestsScreen } from './DeletionRequestsScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { SettingsScreen } from './SettingsScreen';

export type AccountParamList = {
  Settings: undefined;
  ChangePassword: undefined;
  Privacy: undefined;
  DeletionRequests: undefined;
};

export const accountScreens = (
  <Stack.Group>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="DeletionRequests" component={DeletionRequestsScreen} />
  </Stack.Group>
);
