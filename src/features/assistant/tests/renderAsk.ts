import { act, waitFor } from '@testing-library/react-native';

import { buildPlannedProject } from '../../../../test/buildPlannedProject';
import { buildChatMessage } from '../../../../test/factories';
import type { FakeConnection } from '../../../../test/fakes/fakeEventStream';
import {
  fillField,
  pressButton,
  renderProject,
} from '../../../../test/renderApp';
import type { ChatMessage } from '../../../shared/api/records';
import type { Question } from '../application/streamReply';
import type { GuideArticle } from '../domain/guide';

const ARTICLES: GuideArticle[] = [
  {
    id: 'gst',
    title: 'GST on renovation',
    topic: 'money',
    keywords: 'tax',
    body: 'It is **9%** of the price.',
    sources: [{ name: 'Tax guide', url: 'https://www.example.com/gst' }],
  },
  {
    id: 'windows',
    title: 'Replacing windows',
    topic: 'rules',
    keywords: 'grilles',
    body: 'Use an approved contractor.',
    sources: [{ name: 'HDB', url: 'https://www.example.com/windows' }],
  },
];

export function buildExchange(reply: Partial<ChatMessage>): ChatMessage[] {
  const question = buildChatMessage();
  return [
    question,
    buildChatMessage({ role: 'assistant', questionId: question.id, ...reply }),
  ];
}

export function parseQuestion({ request }: FakeConnection): Question {
  return JSON.parse(request.body) as Question;
}

export async function finishReply(connection: FakeConnection, text: string) {
  const question = buildChatMessage(parseQuestion(connection));
  const reply = buildChatMessage({
    role: 'assistant',
    questionId: question.id,
    text,
    articleIds: ['gst'],
  });
  await act(async () => connection.sendEvent('done', { question, reply }));
}

/** Opens Ask on a server with two guide articles. A test can change `server` at any time. */
export async function renderAsk(
  chatMessage: ChatMessage[] = [],
  overrides: { remainingCount?: number; isGuideAvailable?: boolean } = {},
) {
  const server = { remainingCount: 50, isGuideAvailable: true, ...overrides };
  const app = await renderProject('Ask', {
    records: { ...buildPlannedProject(), chatMessage },
    prepare({ api }) {
      api.addRoute('GET', '/assistant/guide', () =>
        server.isGuideAvailable
          ? { articles: ARTICLES }
          : new Response(null, { status: 503 }),
      );
      api.addRoute('GET', '/assistant/quota', () => ({
        remainingCount: server.remainingCount,
      }));
    },
  });
  const { connections } = app.services.eventStream;

  async function waitForConnection(index: number): Promise<FakeConnection> {
    await waitFor(() => expect(connections).toHaveLength(index + 1));
    return connections[index]!;
  }

  async function sendQuestion(text = 'Is tax included?') {
    const index = connections.length;
    await fillField('Your question', text);
    await pressButton('Send');
    return waitForConnection(index);
  }

  return { ...app, server, connections, waitForConnection, sendQuestion };
}
