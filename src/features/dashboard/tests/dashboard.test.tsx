import { screen } from '@testing-library/react-native';

import {
  buildExpense,
  buildProject,
  buildQuote,
  buildTask,
  buildVendor,
} from '../../../../test/factories';
import { pressButton, renderProject } from '../../../../test/renderApp';

const tiling = buildTask({
  name: 'Tiling',
  durationDays: 6,
  isMilestone: true,
  milestoneName: 'Wet works done',
});
const painting = buildTask({
  name: 'Painting',
  durationDays: 3,
  predecessorIds: [tiling.id],
});
const handover = buildTask({
  name: 'Handover',
  durationDays: 1,
  isHandover: true,
  isMilestone: true,
});

function renderDashboard(records = {}) {
  return renderProject('Overview', {
    records: {
      project: [buildProject()],
      task: [tiling, painting, handover],
      ...records,
    },
  });
}

test('shows the handover date', async () => {
  await renderDashboard();

  expect(await screen.findByText('Thu 11 Mar')).toBeOnTheScreen();
});

test('names the next milestone', async () => {
  await renderDashboard();

  expect(
    await screen.findByText('Next milestone: Wet works done, Sat 6 Mar'),
  ).toBeOnTheScreen();
});

test("lists this week's tasks and no later ones", async () => {
  await renderDashboard();

  expect(
    await screen.findByRole('button', { name: /^Tiling/ }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Painting/ })).toBeNull();
});

test('a task count opens the list filtered by that status', async () => {
  await renderDashboard({
    task: [tiling, { ...painting, status: 'blocked' }, handover],
  });

  await pressButton('1 Blocked');

  expect(
    await screen.findByRole('radio', { name: /^Blocked/, checked: true }),
  ).toBeOnTheScreen();
});

test('says how late the project runs and which task causes it', async () => {
  await renderDashboard({
    project: [buildProject({ startDate: '2027-02-22' })],
  });

  expect(await screen.findByText('Running 6 days late')).toBeOnTheScreen();
  expect(
    screen.getByText('Tiling is behind. Handover is heading for Thu 11 Mar.'),
  ).toBeOnTheScreen();
});

test('warns that the next payment depends on unfinished work', async () => {
  const quote = buildQuote({ status: 'accepted' });
  await renderDashboard({
    quote: [quote],
    expense: [
      buildExpense({ amount: 5_000, quoteId: quote.id, taskId: tiling.id }),
    ],
  });

  expect(await screen.findByText('$5,000 due on Sat 6 Mar')).toBeOnTheScreen();
  expect(screen.getByText(/Tiling is only 0% done/)).toBeOnTheScreen();
});

test("warns when a main contract's deposit exceeds 20%", async () => {
  const vendor = buildVendor();
  const quote = buildQuote({
    status: 'accepted',
    isMainContract: true,
    vendorId: vendor.id,
  });
  await renderDashboard({
    vendor: [vendor],
    quote: [quote],
    expense: [buildExpense({ amount: 2_000, quoteId: quote.id })],
  });

  expect(
    await screen.findByText('The deposit is 40% of the contract'),
  ).toBeOnTheScreen();
});

test("warns when a quote's stages exceed its total", async () => {
  const quote = buildQuote({ status: 'accepted' });
  const stage = { amount: 5_000, quoteId: quote.id };
  await renderDashboard({
    quote: [quote],
    expense: [buildExpense(stage), buildExpense(stage)],
  });

  expect(
    await screen.findByText('The stages come to $5,000 more than the quote'),
  ).toBeOnTheScreen();
});

test("shortens the next payment's long note", async () => {
  await renderDashboard({
    expense: [buildExpense({ note: 'x'.repeat(2_000) })],
  });

  expect(await screen.findByText(/^x{59}…$/)).toBeOnTheScreen();
});

describe('after the handover date', () => {
  const project = [buildProject({ startDate: '2027-02-01' })];
  const done = { status: 'done', percentDone: 100 } as const;

  test('asks to mark Handover done when it is the only open task', async () => {
    await renderDashboard({
      project,
      task: [{ ...tiling, ...done }, handover],
    });

    expect(await screen.findByText(/Mark Handover done/)).toBeOnTheScreen();
  });

  test('says "Handed over" while another task is still open', async () => {
    await renderDashboard({
      project,
      task: [tiling, { ...handover, ...done }],
    });

    expect(await screen.findByText('Handed over')).toBeOnTheScreen();
  });
});
