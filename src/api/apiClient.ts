import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import type { Schemas } from '../domain/records';
import type { ApiConnection, Socket, SocketListener } from '../services/types';
import { ApiError, convertToApiError } from './apiError';
import { openWebSocket } from './webSocket';

const REQUEST_TIMEOUT_MS = 10_000;
const UPLOAD_TIMEOUT_MS = 180_000;

export interface ApiAuthorization {
  readToken(): Promise<string | null>;
  onTokenRejected(): void;
  onAccountDeleted(): void;
}

export type ApiClient = ReturnType<typeof createApiClient>;

export function createApiClient(
  { baseUrl, adapter, openSocket = openWebSocket }: ApiConnection,
  authorization: ApiAuthorization,
) {
  const http = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    ...(adapter && { adapter }),
  });
  http.interceptors.response.use(undefined, error => {
    throw isAxiosError(error) ? convertToApiError(error) : error;
  });

  async function sendAuthorized<Body>(config: AxiosRequestConfig) {
    try {
      const token = await authorization.readToken();
      if (token === null) {
        throw new ApiError('invalid_token', 401);
      }
      return await http.request<Body>({
        ...config,
        headers: { ...config.headers, Authorization: `Bearer ${token}` },
      });
    } catch (error) {
      if (error instanceof ApiError && error.code === 'invalid_token') {
        authorization.onTokenRejected();
      }
      if (error instanceof ApiError && error.code === 'account_deleted') {
        authorization.onAccountDeleted();
      }
      throw error;
    }
  }

  async function postAuthorized<Body>(url: string, data?: unknown) {
    return (await sendAuthorized<Body>({ method: 'post', url, data })).data;
  }

  async function postCredentials(url: string, data: unknown) {
    return (await http.post<Schemas['AuthResponse']>(url, data)).data;
  }

  return {
    registerAccount: (request: Schemas['RegisterRequest']) =>
      postCredentials('/auth/register', request),
    signIn: (request: Schemas['LoginRequest']) =>
      postCredentials('/auth/login', request),
    requestPasswordReset: (request: Schemas['ResetRequest']) =>
      http.post<void>('/auth/reset', request),
    confirmPasswordReset: (request: Schemas['ResetConfirmRequest']) =>
      postCredentials('/auth/reset/confirm', request),
    renewToken: () => postAuthorized<Schemas['AuthResponse']>('/auth/refresh'),
    revokeToken: () => postAuthorized<void>('/auth/logout'),
    exchangeChanges: (request: Schemas['SyncRequest']) =>
      postAuthorized<Schemas['SyncResponse']>('/sync', request),
    deleteAccount: (password: string) =>
      sendAuthorized<void>({
        method: 'delete',
        url: '/account',
        data: { password },
      }),
    sendFeedback: (formData: FormData) =>
      sendAuthorized<void>({
        method: 'post',
        url: '/feedback',
        data: formData,
        // Outside a browser, axios would default to a URL-encoded content type.
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: UPLOAD_TIMEOUT_MS,
      }),

    /** The token is the first message, since a URL would appear in access logs. */
    openEventSocket(listener: Omit<SocketListener, 'onOpen'>): Socket {
      const url = http.getUri({ url: '/sync/events' }).replace(/^http/, 'ws');
      const socket = openSocket(url, {
        ...listener,
        onOpen: () =>
          authorization
            .readToken()
            .then(token => socket.send(JSON.stringify({ token })))
            .catch(() => listener.onClose()),
      });
      return socket;
    },

    /** Resolves to null if the content still has the tag `knownEtag`. */
    async fetchContent(knownEtag: string | null) {
      const response = await sendAuthorized<Schemas['ContentResponse']>({
        url: '/content',
        headers: knownEtag ? { 'If-None-Match': knownEtag } : {},
        validateStatus: status => status === 200 || status === 304,
      });
      const etag: string | null = response.headers.etag ?? null;
      return response.status === 304 ? null : { content: response.data, etag };
    },
  };
}
