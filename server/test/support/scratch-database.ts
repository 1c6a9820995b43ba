import { randomBytes } from 'node:crypto';
import pg from 'pg';

const ADMIN_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432/postgres';

async function executeAdminStatement(statement) {
  const client = new pg.Client(ADMIN_DATABASE_URL);
  await client.connect().catch((error) => {
    throw new Error(
      `Cannot connect to PostgreSQL (${error.message}): set DATABASE_URL to a role that may create databases.`,
    );
  });
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createScratchDatabase(templateName = 'template0') {
  const name = `croquis_test_${randomBytes(6).toString('hex')}`;
  await executeAdminStatement(`create database ${name} template ${templateName} encoding 'UTF8'`);
  const url = new URL(ADMIN_DATABASE_URL);
  url.pathname = name;
  return {
    name,
    url: url.href,
    drop: () => executeAdminStatement(`drop database ${name} with (force)`),
  };
}
