import { Stack } from '../../navigation/routes';
import { ActivationScreen } from './ActivationScreen';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';

export type AuthParamList = {
  SignIn: undefined;
  Activation: { code?: string } | undefined;
  ForgotPassword: { email?: string };
  ResetPassword: { code?: string; recipientEmail?: string };
};

// With getId, a link's code opens a new form even when that screen is already open.
export const authScreens = (
  <Stack.Group>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="Activation" component={ActivationScreen} getId={({ params }) => params?.code} />
    <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
    <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} getId={({ params }) => params.code} />
  </Stack.Group>
);
