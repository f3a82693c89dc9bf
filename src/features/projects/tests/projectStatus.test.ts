import { describeKeyDate } from '../domain/projectStatus';

describe('describeKeyDate for a plan from 1 March to 8 May', () => {
  it.each([
    ['planning', '2027-03-01', 'Starts Mon 1 Mar', 'neutral'],
    ['planning', '2027-03-02', 'Was due to start Mon 1 Mar', 'warning'],
    ['in_progress', '2027-05-08', 'Handover Sat 8 May', 'accent'],
    ['in_progress', '2027-05-09', 'Handover was due Sat 8 May', 'warning'],
    ['completed', '2027-06-01', 'Handed over', 'success'],
  ] as const)('with status %s on %s reads %p', (status, today, label, tone) => {
    expect(
      describeKeyDate(
        '2027-03-01',
        { status, handoverDate: '2027-05-08' },
        today,
      ),
    ).toEqual({ label, tone });
  });
});

test('a project is handed over while another task is still open', () => {
  const summary = {
    status: 'in_progress',
    handoverDate: '2027-05-08',
    isHandedOver: true,
  } as const;

  expect(describeKeyDate('2027-03-01', summary, '2027-05-10').label).toBe(
    'Handed over',
  );
});
