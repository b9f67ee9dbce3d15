import {
  fillPath,
  Problem,
  routes,
  SECOND,
  type RequestOf,
  type ResponseOf,
  type Route,
  type RouteName,
} from '@tds/contract';
import axios, { isAxiosError } from 'axios';
import axiosRetry, { exponentialDelay, isRetryableError } from 'axios-retry';
import { SERVER_URL } from '@/constants/server';
import { i18next } from '@/locales';
import { endSession, session } from './session';

/** A refusal by the server or, with the code `offline`, no answer at all. The message is fit to show. */
export class ApiError extends Error {
  readonly code: string;
  readonly fields: Record<string, string>;
  readonly retryAfter?: number;

  constructor(
    problem: Problem,
    readonly status = 0,
  ) {
    super(problem.message);
    this.code = problem.code;
    this.fields = problem.fields ?? {};
    this.retryAfter = problem.retryAfter;
  }
}

const http = axios.create({ baseURL: SERVER_URL });
const PATIENCE = { usual: 15 * SECOND, upload: 90 * SECOND };

// By default axios-retry would repeat a POST, and give up on a time-out.
axiosRetry(http, {
  retries: 3,
  shouldResetTimeout: true,
  retryDelay: exponentialDelay,
  retryCondition: (error) =>
    error.config?.method === 'get' &&
    !axios.isCancel(error) &&
    (!error.response || (error.response.status !== 429 && isRetryableError(error))),
});

type Options = { signal?: AbortSignal };
type Arguments<R> =
  object extends RequestOf<R> ? [request?: RequestOf<R> & Options] : [request: RequestOf<R> & Options];

export async function call<R extends Route>(route: R, ...[request]: Arguments<R>): Promise<ResponseOf<R>> {
  const { params, query, body, signal } = (request ?? {}) as Options & {
    params?: Record<string, string>;
    query?: object;
    body?: unknown;
  };
  const token = route.access === 'public' ? null : session.getState().token;
  try {
    const { data } = await http.request<ResponseOf<R>>({
      method: route.method,
      url: fillPath(route.path, params),
      params: query,
      data: body,
      signal,
      timeout: route.upload ? PATIENCE.upload : PATIENCE.usual,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(route.upload && { 'Content-Type': 'multipart/form-data' }),
      },
    });
    return data;
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    const problem = Problem.safeParse(error.response?.data).data ?? {
      code: 'offline',
      message: i18next.t('common.offline'),
    };
    if (problem.code === 'not_signed_in' && token && token === session.getState().token) await endSession();
    throw new ApiError(problem, error.response?.status);
  }
}

type Api = { [N in RouteName]: (...request: Arguments<(typeof routes)[N]>) => Promise<ResponseOf<(typeof routes)[N]>> };

/** One function for each route of the contract: `api.joinActivity({ params: { id } })`. */
export const api = Object.fromEntries(
  Object.entries(routes).map(([name, route]) => [name, (request: never) => call<Route>(route, request)]),
) as unknown as Api;
