import type { FastifyInstance } from 'fastify';
import { classRoutes } from '@netrota/core/api/classes';
import { inviteRoutes } from '@netrota/core/api/invites';
import { userRoutes } from '@netrota/core/api/users';
import { createSinglePage } from '../../db/pagination';
import { registerRoute } from '../../http/registerRoute';
import { getClassDetail, listClasses } from './classQueries';
import { createClass, deleteClass, moveStudents, updateClass } from './classService';
import { recordIssuedInvites } from './codeStorage';
import { getInviteSummary, listRecipientsWithoutEmail } from './inviteQueries';
import { issueCode, mailInvite, queueInviteMails } from './inviteService';
import { linkChildren, unlinkChild } from './parentLinks';
import { getUserDetail, listTeachers } from './userQueries';
import { searchUsers } from './userSearch';
import { createUser, setDeactivationTime, updateUser } from './userService';

function registerUserRoutes(app: FastifyInstance): void {
  registerRoute(app, userRoutes.listUsers, ({ db, user }, { query }) =>
    searchUsers(db, user.institutionId, query),
  );

  registerRoute(app, userRoutes.listTeachers, async ({ db, user }) =>
    createSinglePage(await listTeachers(db, user.institutionId)),
  );

  registerRoute(app, userRoutes.createUser, async (transaction, { body }) => {
    const id = await createUser(transaction, body);
    const { code } = await issueCode(transaction, app.dependencies, id, 'invite');
    return { id, inviteCode: code };
  });

  registerRoute(app, userRoutes.getUser, ({ db }, { params }) => getUserDetail(db, params.userId));

  registerRoute(app, userRoutes.updateUser, ({ db }, { params, body }) =>
    updateUser(db, params.userId, body),
  );

  registerRoute(app, userRoutes.deactivateUsers, ({ db, now }, { body }) =>
    setDeactivationTime(db, body.userIds, now),
  );

  registerRoute(app, userRoutes.reactivateUser, ({ db }, { params }) =>
    setDeactivationTime(db, [params.userId], null),
  );

  registerRoute(app, userRoutes.linkChild, (transaction, { params }) =>
    linkChildren(transaction, params.parentId, [params.studentId]),
  );

  registerRoute(app, userRoutes.unlinkChild, ({ db }, { params }) =>
    unlinkChild(db, params.parentId, params.studentId),
  );
}

function registerClassRoutes(app: FastifyInstance): void {
  registerRoute(app, classRoutes.listClasses, async ({ db, user }) =>
    createSinglePage(await listClasses(db, user.institutionId)),
  );

  registerRoute(app, classRoutes.createClass, async (transaction, { body }) => ({
    id: await createClass(transaction, body),
  }));

  registerRoute(app, classRoutes.getClass, ({ db }, { params }) => getClassDetail(db, params.classId));

  registerRoute(app, classRoutes.updateClass, (transaction, { params, body }) =>
    updateClass(transaction, params.classId, body),
  );

  registerRoute(app, classRoutes.deleteClass, ({ db }, { params }) => deleteClass(db, params.classId));

  registerRoute(app, classRoutes.moveStudents, ({ db }, { params, body }) =>
    moveStudents(db, params.classId, body.studentIds),
  );
}

function registerInviteRoutes(app: FastifyInstance): void {
  registerRoute(app, inviteRoutes.getInviteSummary, ({ db, user }) =>
    getInviteSummary(db, user.institutionId),
  );

  registerRoute(app, inviteRoutes.listRecipientsWithoutEmail, async ({ db, user }) =>
    createSinglePage(await listRecipientsWithoutEmail(db, user.institutionId)),
  );

  registerRoute(app, inviteRoutes.mailAllInvites, (transaction) => queueInviteMails(transaction));

  registerRoute(app, inviteRoutes.mailInvite, (transaction, { params }) =>
    mailInvite(transaction, params.userId),
  );

  registerRoute(app, inviteRoutes.issueCode, async (transaction, { params, body }) => {
    const sharedCode = await issueCode(transaction, app.dependencies, params.userId, body.purpose);
    if (body.purpose === 'invite') await recordIssuedInvites(transaction, [params.userId]);
    return sharedCode;
  });
}

export function registerPeopleRoutes(app: FastifyInstance): void {
  registerUserRoutes(app);
  registerClassRoutes(app);
  registerInviteRoutes(app);
}
