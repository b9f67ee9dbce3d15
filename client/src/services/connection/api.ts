import {
  fillPath,
  INTENT_HEADER,
  Problem,
  routes,
  SECOND,
  type IntentMark,
  type RequestOf,
  type ResponseOf,
  type Route,
  type RouteName,
} from '@tds/contract';
import axios, { isAxiosError } from 'axios';
import axiosRetry, { exponentialDelay, isRetryableError } from 'axios-retry';
import { ApiError, noConnection } from './api-error';

const PATIENCE = { usual: 15 * SECOND, upload: 90 * SECOND };

interface Options {
  signal?: AbortSignal;
  intent?: IntentMark;
}
type Parts = Options & { params?: Record<string, string>; query?: object; body?: unknown };
type Arguments<R> =
  object extends RequestOf<R> ? [request?: RequestOf<R> & Options] : [request: RequestOf<R> & Options];
export type Answer<N extends RouteName> = ResponseOf<(typeof routes)[N]>;

/** One function for each route of the contract: `api.joinActivity({ params: { id } })`. */
export type Api = { [N in RouteName]: (...request: Arguments<(typeof routes)[N]>) => Promise<Answer<N>> } & {
  call<R extends Route>(route: R, ...request: Arguments<R>): Promise<ResponseOf<R>>;
  /** The same client, with these options on every request. */
  with(options: Options): Api;
};

export interface Bearer {
  token: string;
  onRefusal(error: ApiError): void;
}

export function createApi(serverUrl: string, bearer?: Bearer): Api {
  const http = axios.create({ baseURL: serverUrl });
  // By default axios-retry would repeat a POST, and give up on a time-out. Its delay has jitter and heeds Retry-After.
  axiosRetry(http, {
    retries: 3,
    shouldResetTimeout: true,
    retryDelay: exponentialDelay,
    retryCondition: (error) =>
      error.config?.method === 'get' &&
      !axios.isCancel(error) &&
      (!error.response || (error.response.status !== 429 && isRetryableError(error))),
  });

  async function send(route: Route, { params, query, body, signal, intent }: Parts): Promise<unknown> {
    const signedIn = route.access === 'public' ? undefined : bearer;
    try {
      const { data } = await http.request<unknown>({
        method: route.method,
        url: fillPath(route.path, params),
        params: query,
        data: body,
        signal,
        responseType: route.produces?.startsWith('image/') ? 'blob' : undefined,
        timeout: route.upload ? PATIENCE.upload : PATIENCE.usual,
        headers: {
          ...(signedIn && { Authorization: `Bearer ${signedIn.token}` }),
          ...(intent && { [INTENT_HEADER]: `${intent.subject} ${intent.number}` }),
          ...(route.upload && { 'Content-Type': 'multipart/form-data' }),
        },
      });
      return data;
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      const problem = Problem.safeParse(error.response?.data).data;
      if (!problem) throw noConnection();
      const refusal = new ApiError(problem, error.response?.status);
      signedIn?.onRefusal(refusal);
      throw refusal;
    }
  }

  function client(options: Options): Api {
    const call = (route: Route, request?: Parts): Promise<unknown> => send(route, { ...options, ...request });
    const named = Object.entries(routes).map(([name, route]) => [name, (request?: Parts) => call(route, request)]);
    return { ...Object.fromEntries(named), call, with: client };
  }
  return client({});
}
