import { randomUUID } from 'node:crypto';
import pg from 'pg';

const clusterUrl = process.env.TEST_DATABASE_URL;

export interface TestDatabase {
  env: Record<string, string>;
  drop(): Promise<void>;
}

export const HAS_POSTGRES = Boolean(clusterUrl);

/** For `describe.each`. PostgreSQL joins in under scripts/with-postgres.sh. */
export const ENGINES = HAS_POSTGRES ? ['PGlite', 'PostgreSQL'] : ['PGlite'];

export async function createDatabase(engine: string): Promise<TestDatabase> {
  if (engine === 'PGlite') return { env: { DATA_DIR: 'memory://' }, drop: async () => {} };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runSql(`create database ${name}`);
  return {
    env: { DATABASE_URL: new URL(name, clusterUrl).href },
    drop: () => runSql(`drop database ${name} with (force)`),
  };
}

export async function runSql(statement: string, url = clusterUrl) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}
