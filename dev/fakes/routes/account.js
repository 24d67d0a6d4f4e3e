import { Refusal } from '../httpAdapter.js';

export const TEST_PASSWORD = 'test-password';

const ISSUED_TOKENS = { accessToken: 'issued-access', refreshToken: 'issued-refresh' };

export function createAccountRoutes(backend) {
  let storedPassword = TEST_PASSWORD;

  const isAccountEmail = (email) => email.trim().toLowerCase() === backend.account?.email;

  function verifyPassword(password) {
    if (password !== storedPassword) {
      throw new Refusal(403, 'incorrect_password');
    }
  }

  return {
    'POST /auth/signup': ({ body: { password, ...fields } }) => {
      if (isAccountEmail(fields.email)) {
        throw new Refusal(409, 'email_taken');
      }
      Object.assign(backend.account, fields);
      storedPassword = password;
      return ISSUED_TOKENS;
    },
    'POST /auth/login': ({ body }) => {
      if (!isAccountEmail(body.email) || body.password !== storedPassword) {
        throw new Refusal(401, 'invalid_credentials');
      }
      return ISSUED_TOKENS;
    },
    'POST /auth/token': () => ISSUED_TOKENS,
    'POST /auth/refresh': () => ISSUED_TOKENS,
    'POST /auth/logout': () => {},
    'POST /auth/forgot-password': () => {},
    'POST /auth/change-password': ({ body }) => {
      verifyPassword(body.currentPassword);
      storedPassword = body.newPassword;
    },
    'GET /account': () => backend.account,
    'PATCH /account': ({ body }) => Object.assign(backend.account, body),
    'DELETE /account': ({ body }) => {
      verifyPassword(body.password);
      backend.account = null;
    },
    'POST /notifications': ({ body }) =>
      backend.emitToApp('notification', { ...body.message, id: 'notification-1' }),
  };
}
