import { getDocumentFile } from '../domain/documents';

it.each([
  ['Tampines flat', 'Tampines flat - Expenses.csv'],
  ['Blk 123 #05-11 / ../phase?2', 'Blk 123 05-11 phase 2 - Expenses.csv'],
  ['陈家的新家', '陈家的新家 - Expenses.csv'],
  ['...', 'Renovation - Expenses.csv'],
])('names the file of the project %j', (name, expected) => {
  expect(getDocumentFile('expenses', { id: 'p1', name }).name).toBe(expected);
});

it('keeps the longest file name within 255 bytes', () => {
  const file = getDocumentFile('estimate', { id: 'p1', name: '🏠'.repeat(60) });

  expect(new TextEncoder().encode(file.name)).toHaveLength(228);
});
