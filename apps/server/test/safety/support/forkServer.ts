import { fork } from 'node:child_process';
import { once } from 'node:events';
import { afterAll } from 'vitest';
import { WebSocket } from 'ws';
import { SOCKET_PROTOCOL } from '@netrota/core/api/sockets';
import type { TestServer } from '../../support/testServer';
import { sendHttpRequest } from './sendRequest';

/** Starts a second server process on the database of `server`. Call it at the top of a test file. */
export async function forkServer({ databaseName, clock }: TestServer) {
  const child = fork(
    new URL('serverProcess.ts', import.meta.url),
    [databaseName, clock.getCurrentTime().toISOString()],
    { execArgv: ['--import', 'tsx'] },
  );
  const exit = once(child, 'exit');

  async function killProcess() {
    child.kill('SIGKILL');
    await exit;
  }

  async function receiveMessage() {
    const earlyExit = exit.then(([code]) =>
      Promise.reject(new Error(`the server process exited with ${code}`)),
    );
    const [message] = await Promise.race([once(child, 'message'), earlyExit]);
    return message;
  }

  afterAll(killProcess);
  const url = await receiveMessage();

  /** Sends `message` on a new WebSocket, and returns the server's first message. */
  async function exchangeSocketMessage(path: string, user: { accessToken: string }, message: object) {
    const socket = new WebSocket(url + path, [SOCKET_PROTOCOL, user.accessToken]);
    await once(socket, 'open');
    socket.send(JSON.stringify(message));
    const [answer] = await once(socket, 'message');
    socket.terminate();
    return JSON.parse(answer);
  }

  return {
    killProcess,
    exchangeSocketMessage,
    sendRequest: (method: string, path: string, user?: { accessToken: string }, body?: unknown) =>
      sendHttpRequest(method, url + path, user?.accessToken, body),
    /** Returns the messages that the jobs sent. */
    runDueJobs: () => {
      child.send('runDueJobs');
      return receiveMessage();
    },
  };
}
