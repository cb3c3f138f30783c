import { sql } from 'drizzle-orm';
import { FORM_7108 } from '@netrota/core/domain/opticalLayout';
import type { Dependencies } from '../../../src/dependencies';
import { issueAccountCode } from '../../../src/modules/auth/accountCodes';
import { createAuthContext } from '../../../src/modules/auth/secrets';
import { startSession } from '../../../src/modules/auth/sessions';
import { countAttempt } from '../../../src/modules/auth/throttle';
import { getTestLogin } from './createCallers';

/** Adds a row, for the target student where it has one, to each table in which the seed has none. */
export async function fillUnseededTables(dependencies: Dependencies): Promise<void> {
  const context = createAuthContext(dependencies);
  const { db, now } = context;
  const { id, institutionId } = await getTestLogin(db, 'student');
  await startSession(context, id);
  await issueAccountCode(context, id, 'reset');
  await countAttempt(context, 'login:unknown@example.com');
  await db.execute(sql`
    insert into invites (user_id, institution_id, status, invited_at)
    values (${id}, ${institutionId}, 'mail_sent', ${now})`);
  await db.execute(sql`
    insert into coach_reservations (id, institution_id, student_id, created_at)
    values (gen_random_uuid(), ${institutionId}, ${id}, ${now})`);
  await db.execute(sql`
    insert into column_mappings (institution_id, header_hash, mapping)
    values (${institutionId}, 'header-hash', '{"fields": ["studentNumber"], "omittedSubjectIds": []}')`);
  await db.execute(sql`
    insert into notification_deliveries (institution_id, notification_id, channel, status, attempted_at)
    select institution_id, id, 'push', 'sent', created_at from notifications where recipient_id = ${id}
    on conflict do nothing`);
  await db.execute(sql`
    insert into topic_aliases (institution_id, subject_id, folded_name, topic_id)
    values (${institutionId}, 'lgs_math', 'grafikler', 'lgs_math_data_analysis')`);
  await db.execute(sql`
    insert into optical_layouts (institution_id, id, name, exam_type, fields)
    values (${institutionId}, gen_random_uuid(), 'Kurum formu', 'LGS', ${JSON.stringify(FORM_7108.fields)})`);
}
