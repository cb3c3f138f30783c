import { startSeededServer } from '../../support/seededServer';
import { createExampleContext } from './exampleContext';

/** Starts a seeded server on a free loopback port. Call it once, at the top of a test file. */
export async function startExampleServer() {
  const server = await startSeededServer();
  const url = await server.app.listen({ host: '127.0.0.1', port: 0 });
  const createAccessToken = async (userId: string) => (await server.signInUser(userId)).accessToken;
  const now = server.clock.getCurrentTime();
  return { server, context: await createExampleContext({ url, db: server.db, createAccessToken }, now) };
}
