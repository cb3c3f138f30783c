import { parseArgs } from 'node:util';
import { z } from 'zod';
import { emailSchema, nameSchema } from '@netrota/core/api/schemas';
import { isConstraintViolation, unwrapQueryError } from '../db/databaseErrors';
import { issueAccountCode } from '../modules/auth/accountCodes';
import type { AuthContext } from '../modules/auth/secrets';
import { createInstitution } from '../modules/institution/createInstitution';
import { insertUser } from '../modules/users/insertUsers';

const USAGE = 'usage: create-institution --name NAME --admin-name NAME --admin-email EMAIL';
const optionsSchema = z.object({ name: nameSchema, 'admin-name': nameSchema, 'admin-email': emailSchema });

function parseOptions(args: string[]): z.output<typeof optionsSchema> {
  const { values } = parseArgs({
    args,
    options: {
      name: { type: 'string' },
      'admin-name': { type: 'string' },
      'admin-email': { type: 'string' },
    },
  });
  const parsed = optionsSchema.safeParse(values);
  if (!parsed.success) throw new Error(`${z.prettifyError(parsed.error)}\n${USAGE}`);
  return parsed.data;
}

/** Creates an institution and its first admin. The last line of the returned output is the invite code. */
export async function runCreateInstitution(context: AuthContext, args: string[]): Promise<string> {
  const { name, 'admin-name': fullName, 'admin-email': email } = parseOptions(args);
  try {
    const inviteCode = await context.db.transaction(async (db) => {
      const institutionId = await createInstitution(db, { name }, context.now);
      const admin = await insertUser(db, { institutionId, role: 'admin', fullName, email });
      return issueAccountCode({ ...context, db }, admin.id, 'invite');
    });
    return `Created "${name}". Invite code for ${email}:\n${inviteCode}`;
  } catch (error) {
    throw isConstraintViolation(error, 'users_email_key')
      ? new Error(`--admin-email ${email} belongs to an existing user`)
      : unwrapQueryError(error);
  }
}
