import { useEffect, useMemo, useRef, useState } from 'react';

import { useQuestionQuota } from './useQuestionQuota';
import { useRecords } from '../../../shared/hooks/useRecords';
import { useServices } from '../../../shared/hooks/useServices';
import { useUserSession } from '../../../shared/hooks/useSession';
import {
  type Question,
  type ReplyOutcome,
  streamReply,
} from '../application/streamReply';
import {
  type Attempt,
  type Exchange,
  listExchanges,
  mergeAttempt,
} from '../domain/listExchanges';

export interface Conversation {
  exchanges: Exchange[];
  isStreaming: boolean;
  remainingCount: number | undefined;
  /** Asking again with the same id is a retry. Resolves when the reply has ended. */
  sendQuestion: (question: Question) => Promise<ReplyOutcome['type']>;
  stopReply: () => void;
}

export function useConversation(projectId: string): Conversation {
  const services = useServices();
  const session = useUserSession();
  const quota = useQuestionQuota();
  const messages = useRecords('chatMessage', projectId);
  const storedExchanges = useMemo(() => listExchanges(messages), [messages]);
  const [attempt, setAttempt] = useState<Attempt | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function setStatus(status: Attempt['status']): void {
    setAttempt(current => current && { ...current, status });
  }

  function appendText(text: string): void {
    setAttempt(
      current => current && { ...current, replyText: current.replyText + text },
    );
  }

  async function requestReply(
    question: Question,
    signal: AbortSignal,
  ): Promise<ReplyOutcome> {
    await session.syncProject(projectId);
    const outcome = await streamReply(services, {
      projectId,
      token: session.token,
      question,
      onDelta: appendText,
      signal,
    });
    if (outcome.type === 'done') {
      await session.writer.insertServerRecord('chatMessage', outcome.question);
      await session.writer.insertServerRecord('chatMessage', outcome.reply);
    }
    return outcome;
  }

  async function sendQuestion(
    question: Question,
  ): Promise<ReplyOutcome['type']> {
    controllerRef.current?.abort();
    const controller = new AbortController();
    controllerRef.current = controller;
    setAttempt({ ...question, replyText: '', status: 'streaming' });

    const { type } = await requestReply(question, controller.signal).catch(
      () => ({ type: 'failed' as const }),
    );
    if (type === 'limitReached') {
      quota.markExhausted();
      setAttempt(null);
    } else if (type === 'unauthorized') {
      session.reportUnauthorized();
    } else {
      quota.refresh();
    }
    // After Stop, `attempt` may already belong to the next question.
    if (type === 'failed' && !controller.signal.aborted) {
      setStatus('failed');
    }
    return type;
  }

  const exchanges = mergeAttempt(storedExchanges, attempt);
  return {
    exchanges,
    isStreaming: exchanges.at(-1)?.status === 'streaming',
    remainingCount: quota.remainingCount,
    sendQuestion,
    stopReply() {
      controllerRef.current?.abort();
      setStatus('stopped');
    },
  };
}
