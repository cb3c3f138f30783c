import { eq } from 'drizzle-orm';
import { seedDatabaseOnce } from '../../../../dev/seed/seedDatabase';
import { TEST_LOGINS, type TestLoginName } from '../../../../dev/testLogins';
import { users } from '../../src/db/schema/people';
import { startTestServer } from './testServer';

/** A test server whose database holds the development seed, which has rows in every area. */
export async function startSeededServer() {
  const server = await startTestServer();
  await seedDatabaseOnce(server.dependencies);

  async function signInTestLogin(loginName: TestLoginName) {
    const [user] = await server.db.select().from(users).where(eq(users.email, TEST_LOGINS[loginName].email));
    return { ...user, ...(await server.signInUser(user.id)) };
  }

  return { ...server, signInTestLogin };
}
