import { describeDueDate } from '../domain/describeDueDate';

test.each([
  ['2027-02-28', 'Unpaid since 28 Feb', 'warning'],
  ['2027-03-01', 'Due today', 'warning'],
  ['2027-03-08', 'Due 8 Mar', 'warning'],
  ['2027-03-09', 'Due 9 Mar', 'neutral'],
])('on 1 March, describes %s as "%s"', (dueDate, label, tone) => {
  expect(describeDueDate(dueDate, '2027-03-01')).toEqual({ label, tone });
});
