import type { ClassSummary } from '@netrota/core/api/classes';
import type { UserSummary } from '@netrota/core/api/people';
import { Stack } from '../../navigation/routes';
import { ClassDetailScreen } from './classes/ClassDetailScreen';
import { ClassFormScreen } from './classes/ClassFormScreen';
import { UserDetailScreen } from './detail/UserDetailScreen';
import { UserFormScreen } from './form/UserFormScreen';
import { InvitesScreen } from './invites/InvitesScreen';
import { InviteStepsScreen } from './invites/InviteStepsScreen';
import { StudentSelectionScreen } from './selection/StudentSelectionScreen';

export type PeopleTabParamList = {
  People: { segment?: 'users' | 'classes' } | undefined;
};

export type PeopleParamList = {
  UserDetail: { userId: string };
  /** Without `userId` it creates a user: a student of `classId`, or a parent of `child`. */
  UserForm: { userId?: string; classId?: string; child?: UserSummary };
  StudentSelection: { classId?: string };
  ClassDetail: { classId: string };
  ClassForm: { storedClass?: ClassSummary };
  Invites: undefined;
  InviteSteps: undefined;
};

export const peopleScreens = (
  <Stack.Group>
    <Stack.Screen name="UserDetail" component={UserDetailScreen} />
    <Stack.Screen name="UserForm" component={UserFormScreen} />
    <Stack.Screen name="StudentSelection" component={StudentSelectionScreen} />
    <Stack.Screen name="ClassDetail" component={ClassDetailScreen} />
    <Stack.Screen name="ClassForm" component={ClassFormScreen} />
    <Stack.Screen name="Invites" component={InvitesScreen} />
    <Stack.Screen name="InviteSteps" component={InviteStepsScreen} />
  </Stack.Group>
);
