import { onlineManager } from '@tanstack/react-query';
import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import type { RouteBody, RouteDefinition, RouteQuery } from '@netrota/core/api/route';
import type { PickedFile } from './platformServices';
import { convertHttpError, hasErrorCode } from './RequestError';

const REQUEST_TIMEOUT_MS = 15_000;
const FILE_TRANSFER_TIMEOUT_MS = 120_000;

export interface RequestInput<Route extends RouteDefinition> {
  params?: z.input<Route['params']> & Record<string, string>;
  query?: RouteQuery<Route>;
  body?: RouteBody<Route>;
  /** The file of an upload route. */
  file?: PickedFile;
  /** Receives the uploaded fraction, from 0 to 1. */
  onUploadProgress?: (fraction: number) => void;
}

function createBodyConfig(
  route: RouteDefinition,
  { body = {}, file, onUploadProgress }: RequestInput<RouteDefinition>,
): AxiosRequestConfig {
  if (!file) return route.method === 'GET' ? {} : { data: body };
  const form = new FormData();
  form.append('options', JSON.stringify(body));
  file.appendToForm(form, 'file');
  return {
    data: form,
    // Without it, axios labels the form as URL-encoded and Android refuses to send it.
    headers: { 'Content-Type': 'multipart/form-data' },
    onUploadProgress: (event) => onUploadProgress?.(event.progress ?? 0),
  };
}

/** Sends one HTTP request, and records whether the server was reachable. It rejects with a `RequestError`. */
export async function sendRequest<Data>(
  httpClient: AxiosInstance,
  route: RouteDefinition,
  input: RequestInput<RouteDefinition>,
  accessToken?: string,
): Promise<Data> {
  const bodyConfig = createBodyConfig(route, input);
  try {
    const response = await httpClient.request<Data>({
      ...bodyConfig,
      method: route.method,
      url: route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(input.params?.[name] ?? '')),
      params: input.query,
      headers: { ...bodyConfig.headers, Authorization: accessToken && `Bearer ${accessToken}` },
      responseType: route.fileMimeType ? 'arraybuffer' : 'json',
      timeout: route.isUpload || route.fileMimeType ? FILE_TRANSFER_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
    });
    onlineManager.setOnline(true);
    return response.data;
  } catch (httpError) {
    const error = convertHttpError(httpError);
    if (hasErrorCode(error, 'connection_needed')) onlineManager.setOnline(false);
    throw error;
  }
}
