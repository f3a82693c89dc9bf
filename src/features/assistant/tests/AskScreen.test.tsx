import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';

import {
  buildExchange,
  finishReply,
  parseQuestion,
  renderAsk,
} from './renderAsk';
import { fillField, pressButton } from '../../../../test/renderApp';

const UNAVAILABLE = 'The assistant is unavailable';

describe('asking', () => {
  it('shows the reply as it streams', async () => {
    const connection = await (await renderAsk()).sendQuestion();

    act(() => connection.sendEvent('delta', { text: 'Usually, ' }));
    act(() => connection.sendEvent('delta', { text: 'yes' }));

    expect(screen.getByText('Usually, yes')).toBeOnTheScreen();
  });

  it('keeps a finished paragraph mounted while the reply grows', async () => {
    const connection = await (await renderAsk()).sendQuestion();
    act(() => connection.sendEvent('delta', { text: 'Usually.\n\nCheck' }));
    const paragraph = screen.getByText('Usually.');

    act(() => connection.sendEvent('delta', { text: ' the quote.' }));

    expect(paragraph).toBeOnTheScreen();
  });

  it('posts once and closes the stream after a reply', async () => {
    const { sendQuestion, connections } = await renderAsk();

    await finishReply(await sendQuestion(), 'Yes.');

    await screen.findByRole('button', { name: 'Send' });
    expect(connections).toMatchObject([{ isClosed: true }]);
  });

  it("sends the project's current figures before the question", async () => {
    const { sendQuestion, api, userId } = await renderAsk();

    await sendQuestion();

    const [project] = api.listRecords(userId, 'project');
    expect(project!.forecastSgd).toBeGreaterThan(0);
  });

  it('asks a suggested question in one tap', async () => {
    const { waitForConnection } = await renderAsk();

    await pressButton('Where can I save?');

    expect(parseQuestion(await waitForConnection(0)).text).toBe(
      'Where can I save?',
    );
  });

  it('updates the number of questions left', async () => {
    const { sendQuestion, server } = await renderAsk();
    const connection = await sendQuestion();
    server.remainingCount = 1;

    await finishReply(connection, 'Yes.');

    expect(await screen.findByText(/1 question left/)).toBeOnTheScreen();
  });

  it('keeps the text so far after Stop', async () => {
    const connection = await (await renderAsk()).sendQuestion();
    act(() => connection.sendEvent('delta', { text: 'Usually' }));

    await pressButton('Stop');

    expect(await screen.findByText(/was cut short/)).toBeOnTheScreen();
    expect(screen.getByText('Usually')).toBeOnTheScreen();
    expect(connection.isClosed).toBe(true);
  });

  it('closes the stream when the project closes', async () => {
    const connection = await (await renderAsk()).sendQuestion();

    await pressButton('Back');

    await waitFor(() => expect(connection.isClosed).toBe(true));
  });

  it.each(['  ', 'x'.repeat(2_001)])(
    'disables Send for text %#',
    async text => {
      await renderAsk();

      await fillField('Your question', text);

      expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    },
  );
});

describe('failures', () => {
  it('retries a failed question with the same id', async () => {
    const { sendQuestion, waitForConnection } = await renderAsk();
    const first = await sendQuestion();
    act(() => first.sendEvent('failure', { code: 'unavailable' }));
    await screen.findByText(UNAVAILABLE);

    await pressButton('Retry');

    const second = await waitForConnection(1);
    expect(parseQuestion(second)).toEqual(parseQuestion(first));
    expect(screen.getAllByText('Is tax included?')).toHaveLength(1);
  });

  it('offers no suggestion in place of a failed question', async () => {
    const connection = await (await renderAsk()).sendQuestion();

    act(() => connection.sendError(503));

    await screen.findByText(UNAVAILABLE);
    expect(screen.queryByText('Where can I save?')).toBeNull();
  });

  it('posts nothing when the sync before it fails', async () => {
    const { api, connections } = await renderAsk();
    api.isReachable = false;

    await pressButton('Where can I save?');

    expect(await screen.findByText(UNAVAILABLE)).toBeOnTheScreen();
    expect(connections).toEqual([]);
  });

  it('shows the daily limit and returns the question to the input', async () => {
    const { sendQuestion, connections } = await renderAsk();
    const connection = await sendQuestion();

    act(() => connection.sendError(429));

    expect(await screen.findByText('Daily limit reached')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Is tax included?')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    expect(connections).toHaveLength(1);
  });

  it('says when an exhausted limit resets', async () => {
    await renderAsk([], { remainingCount: 0 });

    expect(await screen.findByText(/resets at midnight/)).toBeOnTheScreen();
  });

  it('leads to sign-in after a 401', async () => {
    const connection = await (await renderAsk()).sendQuestion();

    act(() => connection.sendError(401));

    expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
  });

  it('disables Send and shows a banner offline', async () => {
    const { setOnline } = await renderAsk();
    await fillField('Your question', 'Is tax included?');

    act(() => setOnline(false));

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});

describe('stored replies', () => {
  it('renders bold, selectable text without its markup', async () => {
    await renderAsk(buildExchange({ text: '- Pay **later**' }));

    const text = await screen.findByText('later');

    expect(text).toHaveStyle({ fontWeight: '600' });
    expect(text).toHaveProp('selectable', true);
  });

  it('loads no image and offers no link', async () => {
    const text =
      '![plan](https://example.com/a.png) [site](https://example.com)';

    await renderAsk(buildExchange({ text }));

    expect(await screen.findByText('plan')).toBeOnTheScreen();
    expect(screen.queryByRole('link')).toBeNull();
    expect(screen.UNSAFE_queryByType(Image)).toBeNull();
  });

  it('offers Retry on a reply that another device stopped', async () => {
    await renderAsk(buildExchange({ text: 'Usually', isInterrupted: true }));

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeEnabled();
  });

  it('sends a report to the server', async () => {
    const messages = buildExchange({ text: 'Hack the beam.' });
    const { api, userId } = await renderAsk(messages);

    await pressButton('Report this reply');
    await pressButton('Send report');

    await waitFor(() =>
      expect(api.listRecords(userId, 'chatMessage')).toContainEqual(
        expect.objectContaining({ id: messages[1]!.id, isReported: true }),
      ),
    );
  });
});
