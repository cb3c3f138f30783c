import { eq, sql } from 'drizzle-orm';
import { acquireAdvisoryLock } from '../../../db/acquireAdvisoryLock';
import { insertRows } from '../../../db/insertRows';
import type { Database } from '../../../db/pools';
import { classes, parentChildren, users } from '../../../db/schema/people';
import type { UserRow } from '../../users/insertUsers';

export type ClassRow = typeof classes.$inferSelect;
export type LinkRow = typeof parentChildren.$inferSelect;
export type RosterUser = UserRow & { deactivatedAt?: Date | null };

export interface StoredRoster {
  institutionId: string;
  classes: ClassRow[];
  users: RosterUser[];
  links: LinkRow[];
  /** The file's addresses that belong to a user of any institution. */
  takenEmails: Set<string>;
}

export interface RosterChanges {
  newClasses: ClassRow[];
  newUsers: UserRow[];
  changedUsers: UserRow[];
  newLinks: LinkRow[];
}

/** Serializes an institution's roster imports, so that a retried one sees the people whom the first created. */
export async function lockRoster(
  db: Database,
  institutionId: string,
  emails: string[],
): Promise<StoredRoster> {
  await acquireAdvisoryLock(db, `roster:${institutionId}`);
  const taken = await db.execute<{ email: string }>(
    sql`select app.find_taken_emails(${sql.param(emails)}) as email`,
  );
  return {
    institutionId,
    classes: await db.select().from(classes).where(eq(classes.institutionId, institutionId)),
    users: await db.select().from(users).where(eq(users.institutionId, institutionId)),
    links: await db
      .select({ institutionId: users.institutionId, parentId: parentChildren.parentId, studentId: users.id })
      .from(users)
      .innerJoin(parentChildren, eq(parentChildren.studentId, users.id))
      .where(eq(users.institutionId, institutionId)),
    takenEmails: new Set(taken.rows.map(({ email }) => email)),
  };
}

export async function saveRoster(
  db: Database,
  { newClasses, newUsers, changedUsers, newLinks }: RosterChanges,
): Promise<void> {
  await insertRows(db, classes, newClasses);
  await insertRows(db, users, newUsers);
  await db.execute(sql`
    update users
    set (email, phone, student_number, class_id, exam_track, study_field)
      = (changed.email, changed.phone, "studentNumber", "classId", "examTrack", "studyField")
    from json_to_recordset(${JSON.stringify(changedUsers)}) as changed (
      id uuid, email text, phone text, "studentNumber" text,
      "classId" uuid, "examTrack" exam_track, "studyField" study_field
    )
    where users.id = changed.id`);
  await insertRows(db, parentChildren, newLinks);
}
