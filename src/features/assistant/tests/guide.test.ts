import { createExcerpt } from '../domain/guide';

it.each([
  ['It is **9%** of the price.', 'It is 9% of the price.'],
  ['Check:\n\n- **Tiles**\n- Doors.', 'Check: Tiles. Doors.'],
  ['1. Screed.\n2. Test for 1-2 days.', 'Screed. Test for 1-2 days.'],
])('removes the markup from %j', (body, expected) => {
  expect(createExcerpt(body)).toBe(expected);
});
