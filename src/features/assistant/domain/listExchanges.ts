import type { ChatMessage } from '../../../shared/api/records';

/** The question that this device asked last, until it has a complete reply. */
export interface Attempt {
  id: string;
  text: string;
  replyText: string;
  status: 'streaming' | 'stopped' | 'failed';
}

/** A question and its reply. `id` and `text` are the question's. */
export interface Exchange extends Omit<Attempt, 'status'> {
  status: Attempt['status'] | 'complete';
  /** Null until the device has the reply's record. */
  reply: ChatMessage | null;
}

function compareCreationTimes(first: ChatMessage, second: ChatMessage): number {
  return Date.parse(first.createdAt) - Date.parse(second.createdAt);
}

/** Each retry adds a reply. A complete one wins, and otherwise the latest. */
function mapReplies(sortedMessages: ChatMessage[]): Map<string, ChatMessage> {
  const replies = new Map<string, ChatMessage>();
  for (const message of sortedMessages) {
    const { questionId } = message;
    if (questionId && (replies.get(questionId)?.isInterrupted ?? true)) {
      replies.set(questionId, message);
    }
  }
  return replies;
}

function buildExchange(question: ChatMessage, reply?: ChatMessage): Exchange {
  return {
    id: question.id,
    text: question.text,
    replyText: reply?.text ?? '',
    status: reply && !reply.isInterrupted ? 'complete' : 'stopped',
    reply: reply ?? null,
  };
}

/** Returns the stored conversation, oldest first. */
export function listExchanges(messages: readonly ChatMessage[]): Exchange[] {
  const sortedMessages = [...messages].sort(compareCreationTimes);
  const replies = mapReplies(sortedMessages);
  return sortedMessages
    .filter(message => message.role === 'user')
    .map(question => buildExchange(question, replies.get(question.id)));
}

/** Puts `attempt` last, in place of its stored exchange, unless that one is complete. */
export function mergeAttempt(
  exchanges: Exchange[],
  attempt: Attempt | null,
): Exchange[] {
  const stored = exchanges.find(exchange => exchange.id === attempt?.id);
  if (!attempt || stored?.status === 'complete') {
    return exchanges;
  }
  const isReplyShown = attempt.status !== 'streaming' && attempt.replyText;
  return [
    ...exchanges.filter(exchange => exchange !== stored),
    { ...attempt, reply: isReplyShown ? (stored?.reply ?? null) : null },
  ];
}
