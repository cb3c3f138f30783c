import { Stack } from '../../navigation/routes';
import { ActivationScreen } from './ActivationScreen';
import { SignInScreen } from './SignInScreen';

export type AuthParamList = {
  SignIn: undefined;
  Activation: { code?: string } | undefined;
};

export const authScreens = (
  <Stack.Group>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="Activation" component={ActivationScreen} />
  </Stack.Group>
);
