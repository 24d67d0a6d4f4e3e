import querystring from 'node:querystring';

import mysql from 'mysql2/promise';

import { SetupError } from '../setupError.js';

const DEFAULT_PORT = 3306;

/** Converts a SQLAlchemy URL to the connection options of mysql2. */
export function parseDatabaseUrl(databaseUrl) {
  const url = URL.parse(databaseUrl);
  if (url?.protocol !== 'mysql+pymysql:' || url.pathname.length < 2) {
    throw new SetupError(
      'Set DATABASE_URL to mysql+pymysql://user:password@host:port/database, ' +
        'with the password percent-encoded.',
    );
  }
  return {
    host: url.hostname,
    port: Number(url.port || DEFAULT_PORT),
    // Like SQLAlchemy, and unlike decodeURIComponent, this accepts a lone percent sign.
    user: querystring.unescape(url.username),
    password: querystring.unescape(url.password),
    database: url.pathname.slice(1),
  };
}

/** Returns `DATABASE_URL`, or throws a `SetupError` if it is malformed. */
export function getDatabaseUrl() {
  parseDatabaseUrl(process.env.DATABASE_URL);
  return process.env.DATABASE_URL;
}

/** Runs `statement`, in which `??` stands for the database that `databaseUrl` names. */
async function executeStatement(databaseUrl, statement) {
  const { database, ...options } = parseDatabaseUrl(databaseUrl);
  let connection;
  try {
    // MySQL 8 needs its public key for a password login without TLS; PyMySQL retrieves it too.
    connection = await mysql.createConnection({ ...options, allowPublicKeyRetrieval: true });
    await connection.query(statement, [database]);
  } catch (error) {
    throw new SetupError(
      `Cannot use MySQL at ${options.host}:${options.port} (${error.sqlMessage ?? error.code}). ` +
        'Start it, or set DATABASE_URL in .env (see .env.example).',
    );
  } finally {
    await connection?.end();
  }
}

export function createDatabase(databaseUrl) {
  return executeStatement(databaseUrl, 'CREATE DATABASE IF NOT EXISTS ?? CHARACTER SET utf8mb4');
}

export function dropDatabase(databaseUrl) {
  return executeStatement(databaseUrl, 'DROP DATABASE IF EXISTS ??');
}
