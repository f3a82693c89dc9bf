import type { components } from '../../api/schema.generated';

type ErrorBody = components['schemas']['ErrorBody'];

/** A response with a status outside 200-299. Transport failures and timeouts are other errors. */
export class ApiError extends Error {
  readonly status: number;
  /** Null when the body is not JSON, as in a proxy's 413 or 502. */
  readonly body: ErrorBody | null;

  constructor(status: number, body: unknown) {
    super(`The API answered with status ${status}.`);
    this.status = status;
    this.body = isErrorBody(body) ? body : null;
  }
}

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === 'object' && body !== null && 'code' in body;
}

/** Returns the data of an openapi-fetch result, or throws `ApiError`. */
export function unwrapResponse<Data>(result: {
  data?: Data;
  error?: unknown;
  response: Response;
}): Data {
  if (!result.response.ok) {
    throw new ApiError(result.response.status, result.error);
  }
  return result.data as Data;
}
