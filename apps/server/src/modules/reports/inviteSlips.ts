import { and, eq, inArray } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';
import type { UserTransaction } from '../../db/runUserTransaction';
import { parentChildren, users } from '../../db/schema/people';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { createAppLink } from '../account/appLinks';
import { generateAccountCode } from '../auth/accountCodes';
import { recordIssuedInvites, storeAccountCodes } from '../people/codeStorage';
import { isPendingUser } from '../people/inviteQueries';
import type { UserRow } from '../users/insertUsers';
import { getReportMetadata, listClassStudents, type Report, type ReportStudent } from './queries';

interface Recipient extends Pick<UserRow, 'id' | 'fullName' | 'role' | 'locale'> {
  /** The recipient, or a parent's first child in the class. */
  student: ReportStudent;
}

export interface InviteSlip extends Recipient {
  code: string;
  activationUrl: string;
  expiresAt: Date;
}

/** Each student is followed by their parents, so that a family's slips are cut out together. */
async function listPendingRecipients({ db, user }: UserTransaction, classId: string): Promise<Recipient[]> {
  const students = await listClassStudents(db, classId);
  const studentIds = students.map((student) => student.id);
  const columns = { id: users.id, fullName: users.fullName, role: users.role, locale: users.locale };
  const pendingStudents = await db
    .select({ ...columns, studentId: users.id })
    .from(users)
    .where(and(isPendingUser(user.institutionId), inArray(users.id, studentIds)));
  const pendingParents = await db
    .select({ ...columns, studentId: parentChildren.studentId })
    .from(parentChildren)
    .innerJoin(users, eq(users.id, parentChildren.parentId))
    .where(and(isPendingUser(user.institutionId), inArray(parentChildren.studentId, studentIds)))
    .orderBy(users.id);
  const pendingUsers = [...pendingStudents, ...pendingParents];
  const recipients = students.flatMap((student) =>
    pendingUsers.filter((row) => row.studentId === student.id).map((row) => ({ ...row, student })),
  );
  return uniqBy(recipients, (recipient) => recipient.id);
}

export async function issueInviteSlips(
  transaction: UserTransaction,
  { tokenSecret, publicUrl }: Dependencies,
  classId: string,
): Promise<Report<InviteSlip>> {
  const recipients = await listPendingRecipients(transaction, classId);
  if (recipients.length === 0) {
    throw new ApiError('class_has_no_pending_users', `class ${classId} has no pending student or parent`);
  }
  const invites = recipients.map((recipient) => ({
    recipient,
    ...generateAccountCode({ tokenSecret, now: transaction.now }, recipient.id, 'invite'),
  }));
  const codeRows = invites.map((invite) => invite.row);
  const userIds = recipients.map((recipient) => recipient.id);
  await storeAccountCodes(transaction.db, codeRows);
  await recordIssuedInvites(transaction, userIds);
  const handouts = invites.map(({ recipient, code, row }) => ({
    ...recipient,
    code,
    activationUrl: createAppLink(publicUrl, 'activate', code),
    expiresAt: row.expiresAt,
  }));
  return { ...(await getReportMetadata(transaction)), handouts };
}
