import {
  buildRouteRequest,
  type ErrorBody,
  errorBodySchema,
  type FileReference,
  type RouteInput,
  type RouteName,
  type RouteOutput,
  routes,
} from '@wirehand/core';
import axios, { type AxiosRequestConfig, isAxiosError, isCancel } from 'axios';
import { getAppServices, getServerUrl } from '../services/app-services';
import type { PickedFile } from '../services/files/pick-file';
import { endSession, useAuthStore } from '../stores/auth-store';
import { useConnectivityStore } from '../stores/connectivity-store';
import { UserFacingError } from '../utils/errors';

const REQUEST_TIMEOUT_MS = 45_000;
const TRANSFER_TIMEOUT_MS = 5 * 60_000;

/** The server answered with a refusal. */
export class RequestError extends UserFacingError {
  readonly status: number;
  readonly fieldErrors: Record<string, string>;

  constructor(status: number, { message, fieldErrors = {} }: ErrorBody) {
    super(message);
    this.status = status;
    this.fieldErrors = fieldErrors;
  }
}

export interface Upload {
  file: PickedFile;
  onProgress?: (fraction: number) => void;
}

function toRequestFailure(error: unknown, token: string | undefined): unknown {
  if (isCancel(error) || !isAxiosError<unknown>(error)) return error;
  const { status = 0, data } = error.response ?? {};
  // A response without our error body came from a proxy or a captive portal, not from our server.
  const body = errorBodySchema.safeParse(data).data;
  useConnectivityStore.setState({ isOnline: body !== undefined });
  if (!body) return new UserFacingError("We can't reach Wirehand. Check your connection.");
  if (status === 401 && token === useAuthStore.getState().credentials?.token) endSession();
  return new RequestError(status, body);
}

async function sendRequest<Result>(
  serverPath: string,
  config: AxiosRequestConfig,
): Promise<Result> {
  const token = useAuthStore.getState().credentials?.token;
  try {
    const response = await axios.request<Result>({
      timeout: REQUEST_TIMEOUT_MS,
      ...config,
      url: getServerUrl(serverPath),
      adapter: getAppServices().httpAdapter,
      headers: {
        Authorization: token && `Bearer ${token}`,
        ...(config.data instanceof FormData && { 'Content-Type': 'multipart/form-data' }),
      },
    });
    useConnectivityStore.setState({ isOnline: true });
    return response.data;
  } catch (error) {
    throw toRequestFailure(error, token);
  }
}

function createUploadConfig({ file, onProgress }: Upload): AxiosRequestConfig {
  const data = new FormData();
  // React Native's FormData streams a part from its `uri`.
  const nativePart = {
    uri: file.uri,
    name: file.name,
    type: file.mimeType ?? 'application/octet-stream',
  };
  data.append('file', file.file ?? (nativePart as unknown as Blob));
  return {
    data,
    timeout: TRANSFER_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  };
}

export function callApi<Name extends RouteName>(
  name: Name,
  input: RouteInput<Name>,
  { signal, upload }: { signal?: AbortSignal; upload?: Upload } = {},
): Promise<RouteOutput<Name>> {
  const { method, url, body } = buildRouteRequest(routes[name], input);
  return sendRequest(url, {
    method,
    signal,
    data: body,
    ...(upload && createUploadConfig(upload)),
  });
}

/** A refused download has a JSON body, although bytes were requested. */
function decodeDownload(data: ArrayBuffer, headers: Record<string, unknown>): unknown {
  return String(headers['content-type']).startsWith('application/json')
    ? JSON.parse(new TextDecoder().decode(data))
    : data;
}

export function downloadBytes({ url }: FileReference): Promise<ArrayBuffer> {
  return sendRequest(url, {
    responseType: 'arraybuffer',
    timeout: TRANSFER_TIMEOUT_MS,
    transformResponse: decodeDownload,
  });
}

/** A refusal also withdraws cached data: the user may no longer see it. */
export function isRefusal(error: unknown): error is RequestError {
  return error instanceof RequestError && error.status < 500;
}
