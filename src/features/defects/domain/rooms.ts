import type { Defect } from '../../../shared/api/records';

const COMMON_ROOMS = [
  'Living room',
  'Kitchen',
  'Master bedroom',
  'Master bathroom',
  'Common bathroom',
  'Bedroom 2',
  'Bedroom 3',
  'Service yard',
  'Balcony',
  'Household shelter',
];

export interface RoomGroup {
  key: string;
  room: string;
  defects: Defect[];
}

/** Rooms are typed freely, so "kitchen" and "Kitchen " are one room. */
export function getRoomKey(room: string): string {
  return room.trim().toLowerCase();
}

/** Rooms are in alphabetical order, and their defects in the order found. */
export function groupByRoom(defects: readonly Defect[]): RoomGroup[] {
  const groups = new Map<string, RoomGroup>();
  const oldestFirst = [...defects].sort(
    (a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt),
  );
  for (const defect of oldestFirst) {
    const key = getRoomKey(defect.room);
    const group = groups.get(key) ?? { key, room: defect.room, defects: [] };
    group.defects.push(defect);
    groups.set(key, group);
  }
  return [...groups.values()].sort((a, b) => a.key.localeCompare(b.key));
}

/** The project's own rooms first, then common ones. */
export function suggestRooms(defects: readonly Defect[]): string[] {
  const groups = groupByRoom(defects).filter(({ key }) => key !== '');
  const usedKeys = new Set(groups.map(({ key }) => key));
  return [
    ...groups.map(({ room }) => room),
    ...COMMON_ROOMS.filter(room => !usedKeys.has(getRoomKey(room))),
  ];
}
