import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { Agent } from 'node:https';
import { createInterface } from 'node:readline';
import axios from 'axios';

/** Runs `npm start` in `directory`, and resolves once the server listens. */
export async function startServerProcess(directory: string, environment: Record<string, string>) {
  const child = spawn('npm', ['start', '--silent'], {
    cwd: directory,
    env: environment,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const closeEvent = once(child, 'close');
  const logLines: string[] = [];
  const logReader = createInterface(child.stdout).on('line', (line) => logLines.push(line));

  /** Resolves to the first later match of `pattern` in the log. */
  function waitForLog(pattern: RegExp): Promise<string> {
    return new Promise((resolve, reject) => {
      logReader.on('line', (line) => {
        const match = pattern.exec(line);
        if (match) resolve(match[0]);
      });
      logReader.on('close', () => reject(new Error(`the server ended before it logged ${pattern}`)));
    });
  }

  const url = await waitForLog(/https:\/\/127\.0\.0\.1:\d+/);
  const httpsAgent = new Agent({ ca: readFileSync(environment.TLS_CERTIFICATE_FILE), keepAlive: true });

  function createClient(accessToken?: string) {
    const headers = accessToken ? { authorization: `Bearer ${accessToken}` } : {};
    return axios.create({ baseURL: url, httpsAgent, headers, proxy: false });
  }

  /** Sends SIGTERM, and resolves to the exit code. */
  async function stopProcess(): Promise<number | null> {
    if (!child.killed) child.kill('SIGTERM');
    const [exitCode] = await closeEvent;
    return exitCode;
  }

  return { url, httpsAgent, logLines, createClient, waitForLog, stopProcess };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
