import { getDueTone } from '../getDueTone';

test.each([
  ['2027-03-09', 'destructive'],
  ['2027-03-10', 'warning'],
  ['2027-03-12', 'warning'],
  ['2027-04-10', 'neutral'],
])('on 10 March, a bill due on %s has the %s tone', (dueDate, expectedTone) => {
  expect(getDueTone(dueDate, '2027-03-10')).toBe(expectedTone);
});
