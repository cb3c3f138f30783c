import { attempt, withTimeout } from 'es-toolkit';
import { coachQuestionSchema, type CoachAnswer } from '@netrota/core/api/coach';
import { getQuestionLength, MAX_QUESTION_LENGTH, MODEL_TIMEOUT_MS } from '@netrota/core/domain/coach';
import type { Dependencies } from '../../dependencies';
import type { SocketConnection, SocketHandlers } from '../../sockets/registerSocketRoute';
import { createModelRequest, type ModelRequest } from './modelRequest';
import { reserveQuestion, settleReservation } from './quota';

const MAX_REPLY_LENGTH = 8000;

/** Returns `null` if the model is absent, fails, times out or writes nothing, or if the socket closes. */
async function requestReply(
  { languageModel, logger }: Dependencies,
  request: ModelRequest,
  closeSignal: AbortSignal,
): Promise<string | null> {
  if (!languageModel || closeSignal.aborted) return null;
  const controller = new AbortController();
  const { signal } = controller;
  closeSignal.addEventListener('abort', () => controller.abort(), { signal });
  try {
    const reply = await withTimeout(
      () => languageModel.generateReply({ ...request, signal }),
      MODEL_TIMEOUT_MS,
    );
    signal.throwIfAborted();
    // PostgreSQL cannot store the NUL character.
    return reply.replaceAll('\0', '').trim().slice(0, MAX_REPLY_LENGTH) || null;
  } catch (error) {
    logger.warn({ err: error }, 'the language model gave no reply');
    return null;
  } finally {
    controller.abort();
  }
}

async function answerMessage(
  dependencies: Dependencies,
  { runTransaction, closeSignal }: SocketConnection<CoachAnswer>,
  message: string,
): Promise<CoachAnswer> {
  const [, question] = attempt(() => coachQuestionSchema.parse(JSON.parse(message)));
  if (!question) return { type: 'error', code: 'invalid_input' };
  if (getQuestionLength(question.text) > MAX_QUESTION_LENGTH) return { type: 'error', code: 'too_long' };

  const { request, reservation } = await runTransaction(async (transaction) => ({
    request: await createModelRequest(transaction, question),
    reservation: await reserveQuestion(transaction),
  }));
  if (!reservation) return { type: 'error', code: 'limit' };

  // No database connection is held while the model works.
  const reply = await requestReply(dependencies, request, closeSignal);
  await runTransaction((transaction) =>
    settleReservation(transaction, reservation, { question: question.text, reply }),
  );
  return reply ? { type: 'reply', text: reply } : { type: 'error', code: 'busy' };
}

/** A socket handles one question at a time, because an answer does not name its question. */
export function createConversation(
  dependencies: Dependencies,
  connection: SocketConnection<CoachAnswer>,
): SocketHandlers {
  let isAnswering = false;
  return {
    async onMessage(message) {
      if (isAnswering) return connection.sendMessage({ type: 'error', code: 'busy' });
      isAnswering = true;
      connection.sendMessage(await answerMessage(dependencies, connection, message));
      isAnswering = false;
    },
  };
}
