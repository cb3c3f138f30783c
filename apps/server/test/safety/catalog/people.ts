import { inviteRoutes } from '@netrota/core/api/invites';
import { userRoutes } from '@netrota/core/api/users';
import { ADMINS } from '../support/callers';
import { defineExample } from '../support/example';

const PARENT = { role: 'parent', fullName: 'Ece Korkmaz' };

export const peopleExamples = [
  defineExample(userRoutes.listUsers, ADMINS, () => ({ query: { search: 'deniz' } })),
  defineExample(userRoutes.listTeachers, ADMINS),
  defineExample(userRoutes.getUser, ['admin']),
  defineExample(userRoutes.createUser, ['admin'], ({ users }) => ({
    body: { ...PARENT, childIds: [users.classmate.id] },
  })),
  defineExample(userRoutes.updateUser, ['admin'], async ({ createUser }) => ({
    params: { userId: (await createUser({ role: 'student', examTrack: 'LGS' })).id },
    body: { fullName: 'Ece Kaya' },
  })),
  defineExample(userRoutes.deactivateUsers, ['admin'], async ({ createUser }) => ({
    body: { userIds: [(await createUser()).id] },
  })),
  defineExample(userRoutes.reactivateUser, ['admin'], async ({ createUser, now }) => ({
    params: { userId: (await createUser({ deactivatedAt: now })).id },
  })),
  defineExample(userRoutes.linkChild, ['admin'], async ({ createUser, users }) => ({
    params: { parentId: (await createUser()).id, studentId: users.classmate.id },
  })),
  // Deleting an absent row succeeds. The table matrix shows that a foreign admin deletes no link.
  defineExample(userRoutes.unlinkChild, ADMINS, async ({ createResource, keys }) => ({
    params: { parentId: await createResource('admin', '/users', { ...PARENT, childIds: [keys.studentId] }) },
  })),

  defineExample(inviteRoutes.getInviteSummary, ADMINS),
  defineExample(inviteRoutes.listRecipientsWithoutEmail, ADMINS),
  defineExample(inviteRoutes.mailAllInvites, ADMINS),
  defineExample(inviteRoutes.mailInvite, ['admin'], async ({ createUser }) => ({
    params: { userId: (await createUser({ activatedAt: null })).id },
  })),
  defineExample(inviteRoutes.issueCode, ['admin'], () => ({ body: { purpose: 'reset' } })),
];
