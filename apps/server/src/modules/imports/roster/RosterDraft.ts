import { getNameKey } from '../matching/names';
import { InvalidRowError } from '../rows/rowErrors';
import type { LinkRow, RosterUser, StoredRoster } from './rosterQueries';

function addToIndex(index: Map<string, Set<string>>, key: string, userId: string): void {
  index.set(key, (index.get(key) ?? new Set<string>()).add(userId));
}

/** The institution's users and links as they will be after the rows that have been applied so far. */
export class RosterDraft {
  readonly usersById = new Map<string, RosterUser>();
  readonly newLinks: LinkRow[] = [];
  private readonly usersByEmail = new Map<string, RosterUser>();
  private readonly studentsByNumber = new Map<string, RosterUser>();
  private readonly userIdsByName = new Map<string, Set<string>>();
  private readonly parentIdsByStudent = new Map<string, Set<string>>();

  constructor(readonly stored: StoredRoster) {
    for (const user of stored.users) this.putUser(user);
    for (const { parentId, studentId } of stored.links)
      addToIndex(this.parentIdsByStudent, studentId, parentId);
  }

  putUser(user: RosterUser): void {
    this.usersById.set(user.id, user);
    if (user.email) this.usersByEmail.set(user.email, user);
    if (user.studentNumber) this.studentsByNumber.set(user.studentNumber, user);
    addToIndex(this.userIdsByName, getNameKey(user.fullName), user.id);
  }

  linkParent(parentId: string, studentId: string): void {
    if (this.parentIdsByStudent.get(studentId)?.has(parentId)) return;
    addToIndex(this.parentIdsByStudent, studentId, parentId);
    this.newLinks.push({ institutionId: this.stored.institutionId, parentId, studentId });
  }

  /** Throws an `InvalidRowError` if the address belongs to another role or institution. */
  findUserByEmail(email: string | null, role: RosterUser['role']): RosterUser | undefined {
    if (!email) return undefined;
    const user = this.usersByEmail.get(email);
    const isTaken = user ? user.role !== role : this.stored.takenEmails.has(email);
    if (isTaken) throw new InvalidRowError('email_taken', { value: email });
    return user;
  }

  findStudentByNumber(studentNumber: string | null): RosterUser | undefined {
    return studentNumber ? this.studentsByNumber.get(studentNumber) : undefined;
  }

  listUsersByName(fullName: string, role: RosterUser['role']): RosterUser[] {
    return this.listUsers(this.userIdsByName.get(getNameKey(fullName))).filter((user) => user.role === role);
  }

  listParents(studentId: string): RosterUser[] {
    return this.listUsers(this.parentIdsByStudent.get(studentId));
  }

  private listUsers(userIds: Iterable<string> = []): RosterUser[] {
    return [...userIds].flatMap((userId) => this.usersById.get(userId) ?? []);
  }
}
