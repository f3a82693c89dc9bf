import type { EntityName } from '../../../shared/api/records';
import type { RejectedRecord } from '../../../shared/application/sync/rejections';
import { describeRejection } from '../domain/describeRejection';

function buildRejectedRecord(
  entity: EntityName,
  code: string,
  field: string | null = null,
): RejectedRecord {
  return {
    entity,
    id: 'id',
    projectId: 'projectId',
    server: null,
    pending: { isDeleted: false, fields: {}, timestamps: {} },
    rejection: { code, field, cursor: 0 },
  };
}

describe('describeRejection', () => {
  test.each([
    ['expense', 'invalid_field', 'amount', "The amount isn't valid."],
    [
      'expense',
      'invalid_field',
      'createdAt',
      "One of the details isn't valid.",
    ],
    [
      'expense',
      'unknown_reference',
      'vendorId',
      "The vendor it's linked to hasn't synced.",
    ],
    [
      'expense',
      'limit_reached',
      null,
      'A project can have up to 5,000 expenses. Delete one to add another.',
    ],
    [
      'task',
      'cycle',
      'predecessorIds',
      'This would create a loop with a change made on another device.',
    ],
    [
      'task',
      'code_of_a_newer_server',
      null,
      "This change couldn't be saved to your account.",
    ],
  ] as const)(
    'explains a rejected %s with %s on %s',
    (entity, code, field, expected) => {
      expect(
        describeRejection(buildRejectedRecord(entity, code, field)).reason,
      ).toBe(expected);
    },
  );

  test('warns that discarding a record that never synced deletes it', () => {
    expect(
      describeRejection(buildRejectedRecord('vendor', 'limit_reached'))
        .discardEffect,
    ).toBe('This vendor is only on this phone, so it will be deleted.');
  });
});
