import { unzipSync } from 'fflate';
import { WebSocket } from 'ws';
import { SOCKET_PROTOCOL } from '@netrota/core/api/sockets';

export interface ApiResponse {
  status: number;
  text: string;
}

/** A workbook is decompressed, so that its cells can be searched. */
async function readText(response: Response): Promise<string> {
  if (!response.headers.get('content-type')?.includes('spreadsheetml')) return response.text();
  const entries = unzipSync(new Uint8Array(await response.arrayBuffer()));
  return Buffer.concat(Object.values(entries)).toString();
}

export async function sendHttpRequest(
  method: string,
  url: string,
  accessToken?: string,
  body?: unknown,
): Promise<ApiResponse> {
  const isJson = body !== undefined && !(body instanceof FormData || body instanceof Blob);
  const response = await fetch(url, {
    method,
    headers: {
      ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      ...(isJson && { 'content-type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  return { status: response.status, text: await readText(response) };
}

export function createUploadForm(file: Uint8Array | string, options?: unknown): FormData {
  const form = new FormData();
  if (options !== undefined) form.append('options', JSON.stringify(options));
  form.append('file', new Blob([file]), 'upload');
  return form;
}

/** Requests a WebSocket upgrade, and closes the connection. An accepted upgrade has the status 101. */
export function sendUpgradeRequest(url: string, accessToken?: string): Promise<ApiResponse> {
  const socket = new WebSocket(url, accessToken ? [SOCKET_PROTOCOL, accessToken] : []);
  return new Promise<ApiResponse>((resolve, reject) => {
    socket.on('open', () => resolve({ status: 101, text: '' }));
    socket.on('unexpected-response', (_request, { statusCode }) => resolve({ status: statusCode, text: '' }));
    socket.on('error', reject);
  }).finally(() => socket.terminate());
}
