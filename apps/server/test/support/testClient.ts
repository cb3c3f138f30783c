import type { FastifyInstance, InjectOptions } from 'fastify';

export function createTestClient(app: FastifyInstance, accessToken?: string) {
  async function sendRequest(
    method: InjectOptions['method'],
    url: string,
    payload?: InjectOptions['payload'],
  ) {
    const headers = accessToken ? { authorization: `Bearer ${accessToken}` } : {};
    const response = await app.inject({ method, url, payload, headers });
    const isJson = String(response.headers['content-type']).startsWith('application/json');
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson ? response.json() : response.rawPayload,
    };
  }

  function uploadFile(
    method: 'POST' | 'PUT',
    url: string,
    file: { name: string; content: Uint8Array | string },
    options?: object,
  ) {
    const form = new FormData();
    if (options) form.append('options', JSON.stringify(options));
    form.append('file', new Blob([file.content]), file.name);
    return sendRequest(method, url, form);
  }

  return {
    sendRequest,
    uploadFile,
    get: (url: string) => sendRequest('GET', url),
    post: (url: string, body?: object) => sendRequest('POST', url, body),
    put: (url: string, body?: object) => sendRequest('PUT', url, body),
    patch: (url: string, body?: object) => sendRequest('PATCH', url, body),
    delete: (url: string) => sendRequest('DELETE', url),
  };
}
