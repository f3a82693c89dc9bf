import type { EntityName } from '../../../shared/api/records';
import type { Fields } from '../../../shared/application/store/StoredRecord';
import { describeRecord } from '../domain/describeRecord';

test.each<[EntityName, Fields, string, string]>([
  ['project', { name: 'Bishan flat' }, 'Bishan flat', 'Project'],
  ['task', { name: 'Painting' }, 'Painting', 'Task · Bishan flat'],
  ['expense', { amount: 500, note: '' }, '$500 expense', 'Bishan flat'],
  ['expense', { amount: 80, isRefund: true }, '$80 refund', 'Bishan flat'],
])('describes the %s %j', (entity, fields, title, subtitle) => {
  const record = {
    entity,
    id: 'id',
    projectId: 'projectId',
    server: null,
    pending: { isDeleted: false, fields, timestamps: {} },
    rejection: null,
  };

  expect(describeRecord(record, 'Bishan flat')).toEqual({ title, subtitle });
});
