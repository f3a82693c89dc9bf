import { buildDefect } from '../../../../test/factories';
import { groupByRoom, suggestRooms } from '../domain/rooms';

const defects = [
  buildDefect({ id: 'c', room: 'kitchen ', createdAt: '2027-03-03T00:00:00Z' }),
  buildDefect({ id: 'a', room: 'Study', createdAt: '2027-03-01T00:00:00Z' }),
  buildDefect({ id: 'b', room: 'Kitchen', createdAt: '2027-03-02T00:00:00Z' }),
];

it('groups by room without regard to case or spaces, oldest defect first', () => {
  const groups = groupByRoom(defects);

  expect(groups).toMatchObject([
    { room: 'Kitchen', defects: [{ id: 'b' }, { id: 'c' }] },
    { room: 'Study', defects: [{ id: 'a' }] },
  ]);
});

it("suggests the project's rooms first, and none twice", () => {
  expect(suggestRooms(defects).slice(0, 4)).toEqual([
    'Kitchen',
    'Study',
    'Living room',
    'Master bedroom',
  ]);
});
