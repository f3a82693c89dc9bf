import type { User } from '../../src/shared/application/session/UserSession';

export interface RouteContext {
  request: Request;
  /** The values of the path's `:name` segments. */
  params: Record<string, string>;
  /** Answers 401 unless the request has a valid token. */
  authenticate: () => User;
}

/** Returns a `Response`, a JSON body for a 200, or nothing for a 204. */
export type RouteHandler = (context: RouteContext) => unknown;

/** A handler throws this to answer with the API's error shape. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly details: { field?: string | null; recordId?: string } = {},
  ) {
    super(code);
  }
}

export function createJsonResponse(
  body: unknown,
  status = 200,
  headers: Record<string, string> = {},
): Response {
  return new Response(JSON.stringify(body), {
    status,
    headers: { 'Content-Type': 'application/json', ...headers },
  });
}

export async function readJson<Body>(request: Request): Promise<Body> {
  return (await request.json()) as Body;
}

export async function runHandler(
  handler: RouteHandler,
  context: RouteContext,
): Promise<Response> {
  try {
    const result = await handler(context);
    if (result === undefined) {
      return new Response(null, { status: 204 });
    }
    return result instanceof Response ? result : createJsonResponse(result);
  } catch (error) {
    if (!(error instanceof HttpError)) {
      throw error;
    }
    const { code, details, message, status } = error;
    return createJsonResponse({ code, message, ...details }, status);
  }
}

export function getToken(request: Request): string {
  return request.headers.get('Authorization')?.replace('Bearer ', '') ?? '';
}
