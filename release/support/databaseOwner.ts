import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { afterAll } from 'vitest';
import { dropDatabase, getDatabaseUrl } from '../../dev/database';

/** Creates the login of docs/deployment.md, which has no SUPERUSER, CREATEDB or CREATEROLE. */
export async function createDatabaseOwner() {
  const ownerName = `netrota_release_${process.pid}`;
  const password = randomUUID();
  const databaseNames: string[] = [];
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();

  for (const roleName of ['app_anonymous', 'app_user']) {
    const { rowCount } = await client.query('select from pg_roles where rolname = $1', [roleName]);
    if (rowCount === 0) await client.query(`create role ${roleName} nologin`);
  }
  await client.query(`create role ${ownerName} login password '${password}' in role app_anonymous, app_user`);
  // Only a member of a role may create or drop that role's database.
  await client.query(`grant ${ownerName} to current_user`);

  afterAll(async () => {
    for (const databaseName of databaseNames) await dropDatabase(databaseName);
    await client.query(`drop role ${ownerName}`);
    await client.end();
  });

  /** Creates an empty database, and returns the URL at which its owner connects. */
  async function createDatabase(): Promise<string> {
    const databaseName = `${ownerName}_${databaseNames.length}`;
    databaseNames.push(databaseName);
    await client.query(
      `create database ${databaseName} owner ${ownerName} template template0 encoding 'UTF8'`,
    );
    return Object.assign(new URL(getDatabaseUrl(databaseName)), { username: ownerName, password }).href;
  }

  return { createDatabase };
}
