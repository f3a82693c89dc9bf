import { z } from 'zod';

import openApi from '../../server/openapi.json';
import type { EntityName } from '../../src/shared/api/records';

/** Ids may be any string, so that tests can use readable ones. */
const definitions = JSON.parse(
  JSON.stringify(openApi.components.schemas)
    .replaceAll('#/components/schemas/', '#/$defs/')
    .replaceAll('"format":"uuid"', '"minLength":1'),
);
const schemas = new Map<EntityName, z.ZodType>();

/** Validates a complete record against the server's OpenAPI file. */
export function findInvalidField(
  entity: EntityName,
  fields: object,
): string | null {
  const name = `${entity.charAt(0).toUpperCase()}${entity.slice(1)}Fields`;
  const schema =
    schemas.get(entity) ??
    z.fromJSONSchema({ ...definitions[name], $defs: definitions });
  schemas.set(entity, schema);
  const issue = schema.safeParse(fields).error?.issues[0];
  return issue ? String(issue.path[0]) : null;
}
