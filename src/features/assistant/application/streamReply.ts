import type { components } from '../../../shared/api/schema.generated';
import type { Services } from '../../../shared/application/ports/Services';

export type Question = components['schemas']['Question'];
type ChatDelta = components['schemas']['ChatDelta'];
type ChatDone = components['schemas']['ChatDone'];

export type ReplyOutcome =
  | ({ type: 'done' } & ChatDone)
  | { type: 'failed' | 'limitReached' | 'unauthorized' | 'stopped' };

export interface ReplyRequest {
  projectId: string;
  token: string;
  question: Question;
  onDelta: (text: string) => void;
  signal: AbortSignal;
}

/** Above the server's 60 s wait for the model, so that the server's `failure` event comes first. */
export const INACTIVITY_TIMEOUT_MS = 75_000;

const OUTCOME_BY_STATUS: Partial<Record<number, ReplyOutcome>> = {
  401: { type: 'unauthorized' },
  429: { type: 'limitReached' },
};

/** Posts `question` once, and resolves when its stream has closed. Never rejects. */
export function streamReply(
  { apiBaseUrl, eventStream }: Pick<Services, 'apiBaseUrl' | 'eventStream'>,
  { projectId, token, question, onDelta, signal }: ReplyRequest,
): Promise<ReplyOutcome> {
  if (signal.aborted) {
    return Promise.resolve({ type: 'stopped' });
  }
  return new Promise(resolve => {
    const startTimer = () =>
      setTimeout(() => finish({ type: 'failed' }), INACTIVITY_TIMEOUT_MS);
    let timer = startTimer();

    const close = eventStream.open(
      {
        url: `${apiBaseUrl}/projects/${projectId}/chat`,
        headers: {
          Authorization: `Bearer ${token}`,
          'Content-Type': 'application/json',
        },
        body: JSON.stringify(question),
        eventNames: ['delta', 'done', 'failure'],
      },
      {
        onEvent(name, data) {
          if (name === 'delta') {
            clearTimeout(timer);
            timer = startTimer();
            onDelta((JSON.parse(data) as ChatDelta).text);
          } else if (name === 'done') {
            finish({ type: 'done', ...(JSON.parse(data) as ChatDone) });
          } else {
            finish({ type: 'failed' });
          }
        },
        onError: status =>
          finish(OUTCOME_BY_STATUS[status] ?? { type: 'failed' }),
      },
    );
    signal.addEventListener('abort', () => finish({ type: 'stopped' }));

    function finish(outcome: ReplyOutcome): void {
      clearTimeout(timer);
      close();
      resolve(outcome);
    }
  });
}
