import mysql from 'mysql2/promise';

import { SetupError } from '../environment.js';

/** Runs `statement`, in which `??` stands for the database that `databaseUrl` names. */
async function executeStatement(databaseUrl, statement) {
  const { hostname, host, port, username, password, pathname } = new URL(databaseUrl);
  let connection;
  try {
    connection = await mysql.createConnection({
      host: hostname,
      port: Number(port || 3306),
      user: decodeURIComponent(username),
      password: decodeURIComponent(password),
    });
    await connection.query(statement, [pathname.slice(1)]);
  } catch (error) {
    throw new SetupError(
      `Cannot use MySQL at ${host} (${error.sqlMessage ?? error.code}). ` +
        'Start it, or set DATABASE_URL in .env (see .env.example).',
    );
  } finally {
    await connection?.end();
  }
}

export function getDatabaseUrl() {
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl.startsWith('mysql+pymysql://') || !URL.canParse(databaseUrl)) {
    throw new SetupError('Set DATABASE_URL to mysql+pymysql://user:password@host:port/database.');
  }
  return databaseUrl;
}

export function createDatabase(databaseUrl) {
  return executeStatement(databaseUrl, 'CREATE DATABASE IF NOT EXISTS ?? CHARACTER SET utf8mb4');
}

export function dropDatabase(databaseUrl) {
  return executeStatement(databaseUrl, 'DROP DATABASE IF EXISTS ??');
}
