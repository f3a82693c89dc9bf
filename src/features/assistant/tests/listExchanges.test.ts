import { buildChatMessage } from '../../../../test/factories';
import { listExchanges, mergeAttempt } from '../domain/listExchanges';

const question = buildChatMessage({ createdAt: '2027-03-01T02:00:00Z' });

function buildReply(text: string, second: number, isInterrupted: boolean) {
  return buildChatMessage({
    role: 'assistant',
    questionId: question.id,
    text,
    isInterrupted,
    createdAt: `2027-03-01T02:00:0${second}Z`,
  });
}

describe('listExchanges', () => {
  it('orders questions by time, whatever their precision', () => {
    const later = buildChatMessage({ createdAt: '2027-03-01T02:00:00.001Z' });

    expect(listExchanges([later, question]).map(({ id }) => id)).toEqual([
      question.id,
      later.id,
    ]);
  });

  it('shows the latest of several interrupted replies', () => {
    const replies = [buildReply('B', 2, true), buildReply('A', 1, true)];

    expect(listExchanges([...replies, question])).toMatchObject([
      { replyText: 'B', status: 'stopped' },
    ]);
  });

  it('prefers a complete reply to a later interrupted one', () => {
    const replies = [buildReply('A', 1, false), buildReply('B', 2, true)];

    expect(listExchanges([question, ...replies])).toMatchObject([
      { replyText: 'A', status: 'complete' },
    ]);
  });
});

describe('mergeAttempt', () => {
  const attempt = { id: question.id, text: question.text, replyText: 'New' };

  it('shows a retry in place of the interrupted reply', () => {
    const stored = listExchanges([question, buildReply('Old', 1, true)]);

    expect(
      mergeAttempt(stored, { ...attempt, status: 'streaming' }),
    ).toMatchObject([{ replyText: 'New', reply: null }]);
  });

  it('shows a complete reply that synced after the stream failed', () => {
    const stored = listExchanges([question, buildReply('Whole', 1, false)]);

    expect(
      mergeAttempt(stored, { ...attempt, status: 'failed' }),
    ).toMatchObject([{ replyText: 'Whole', status: 'complete' }]);
  });
});
