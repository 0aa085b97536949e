import axios, { isAxiosError, isCancel, type AxiosError } from 'axios';
import { currentAccount, forgetSignIn, serverAccess } from './sign-in-state';

const TIMEOUT_MS = 30_000;

/** The server, as the signed-in account. A failure's `message` is a sentence fit to show. */
export const api = axios.create({ timeout: TIMEOUT_MS });

api.interceptors.request.use((request) => {
  const { baseURL, headers } = serverAccess();
  request.baseURL ??= baseURL;
  request.headers.set(headers, false);
  return request;
});

api.interceptors.response.use(undefined, async (error: unknown) => {
  if (isAxiosError(error) && !isCancel(error)) {
    const failure: AxiosError<{ error?: string }> = error;
    failure.message = sentenceFor(failure);
    if (isCurrentTokenRefused(failure)) await forgetSignIn(currentAccount()?.email);
  }
  throw error;
});

function sentenceFor({ response }: AxiosError<{ error?: string }>): string {
  if (!response) return 'The server cannot be reached. Check your connection and try again.';
  return response.data?.error ?? `The server answered with error ${response.status}.`;
}

function isCurrentTokenRefused({ response, config }: AxiosError): boolean {
  const sent = config?.headers.Authorization;
  return response?.status === 401 && !!sent && sent === serverAccess().headers.Authorization;
}
