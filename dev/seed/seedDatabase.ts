import { randomLcg } from 'd3-random';
import { eq, sql } from 'drizzle-orm';
import { getTurkeyDate } from '@netrota/core/domain/dates';
import { institutions } from '../../apps/server/src/db/schema/institutions';
import type { Dependencies } from '../../apps/server/src/dependencies';
import { createInstitution } from '../../apps/server/src/modules/institution/createInstitution';
import { seedAccount } from './account';
import { seedAnswerKeys } from './answerKeys';
import { seedCoach } from './coach';
import { seedExams } from './exams';
import { seedOwnTopics } from './institution';
import { seedNotifications } from './notifications';
import { createLogin, seedPeople } from './people';
import { seedProgram } from './program';
import { seedQuizzes } from './quizzes';
import { seedReportCards } from './reportCards';
import { seedSchedule } from './schedule';
import { seedSchool } from './school';
import type { SeedContext } from './seedContext';

const SEED_INSTITUTION_ID = '5eed0000-0000-4000-8000-000000000001';
const RANDOM_SEED = 2027;

/** Seeds a populated institution and an empty one, dated relative to the clock, unless they exist. */
export async function seedDatabaseOnce({ pools, clock }: Dependencies): Promise<void> {
  const now = clock.getCurrentTime();
  await pools.ownerDb.transaction(async (db) => {
    if (await db.$count(institutions, eq(institutions.id, SEED_INSTITUTION_ID))) return;

    const emptyInstitutionId = await createInstitution(db, { name: 'Ufuk Eğitim Kurumu' }, now);
    await createLogin(db, 'emptyAdmin', {
      institutionId: emptyInstitutionId,
      role: 'admin',
      fullName: 'Pelin Ersoy',
      activatedAt: now,
    });

    const institutionId = await createInstitution(
      db,
      { id: SEED_INSTITUTION_ID, name: 'Çınar Kurs Merkezi', messagingAllowed: true, whatsappAllowed: true },
      now,
    );
    const people = await seedPeople(db, institutionId, now);
    await db.execute(sql`
      select set_config('app.user_id', ${people.logins.admin.id}, true),
        set_config('app.institution_id', ${institutionId}, true),
        set_config('app.user_role', 'admin', true),
        set_config('app.request_time', ${now.toISOString()}, true)`);
    const context: SeedContext = {
      ...people,
      db,
      institutionId,
      now,
      today: getTurkeyDate(now),
      generateRandom: randomLcg(RANDOM_SEED),
    };
    await seedOwnTopics(db, institutionId);
    await seedExams(context);
    await seedSchedule(context);
    await seedSchool(context);
    await seedReportCards(context);
    await seedProgram(context);
    await seedQuizzes(context);
    await seedCoach(context);
    await seedAnswerKeys(context);
    await seedAccount(context);
    await seedNotifications(context);
  });
}
