import { getToken, HttpError, readJson } from './http';
import type { InMemoryApi } from './InMemoryApi';

/** The code that every request receives, as on the development server. */
export const SIGN_IN_CODE = '123456';

export function addAccountRoutes(api: InMemoryApi): void {
  const emailsWithCode = new Set<string>();
  const readSubmission = async (request: Request) => {
    const body = await readJson<{ email: string; code?: string }>(request);
    const email = body.email.trim().toLowerCase();
    return { email, code: body.code?.replace(/\s/g, '') };
  };

  api.addRoute('POST', '/auth/code', async ({ request }) => {
    emailsWithCode.add((await readSubmission(request)).email);
  });

  api.addRoute('POST', '/auth/verify', async ({ request }) => {
    const { email, code } = await readSubmission(request);
    if (code !== SIGN_IN_CODE || !emailsWithCode.delete(email)) {
      throw new HttpError(401, 'invalid_code');
    }
    return api.createSession(email);
  });

  api.addRoute('POST', '/auth/logout', ({ authenticate, request }) => {
    authenticate();
    api.usersByToken.delete(getToken(request));
  });

  api.addRoute(
    'GET',
    '/auth/deletion-status/:userId',
    ({ authenticate, params }) => {
      authenticate();
      return { isDeleted: api.deletedUserIds.has(params.userId!) };
    },
  );

  api.addRoute('GET', '/me', ({ authenticate }) => authenticate());

  api.addRoute('DELETE', '/me', ({ authenticate }) => {
    api.deleteUser(authenticate());
  });
}
