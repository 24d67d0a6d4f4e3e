import { parseDatabaseUrl } from './database.js';

test('a URL without a port or a password gets the defaults', () => {
  expect(parseDatabaseUrl('mysql+pymysql://root@127.0.0.1/tepore')).toEqual({
    host: '127.0.0.1',
    port: 3306,
    user: 'root',
    password: '',
    database: 'tepore',
  });
});

test.each([
  ['p%40ss%2Fword', 'p@ss/word'],
  ['50%off', '50%off'],
])('the password %s is decoded as %s', (encodedPassword, expectedPassword) => {
  const { password } = parseDatabaseUrl(`mysql+pymysql://root:${encodedPassword}@127.0.0.1/tepore`);

  expect(password).toBe(expectedPassword);
});

test.each([
  '',
  'mysql://root@127.0.0.1/tepore',
  'mysql+pymysql://root@127.0.0.1:3306',
  'mysql+pymysql://root:pass#word@127.0.0.1/tepore',
])('the URL "%s" is refused with the expected format', (databaseUrl) => {
  expect(() => parseDatabaseUrl(databaseUrl)).toThrow('user:password@host:port/database');
});
