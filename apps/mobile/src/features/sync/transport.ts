import type { SyncReply, SyncRequest } from '@powerlog/shared/sync';
import { isAxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';

export type Transport = (request: SyncRequest) => Promise<SyncReply>;

/** Sending the same again cannot help. */
export class RequestRefused extends Error {}

/** Offline, overloaded, failing or signed out: the same request may succeed later. */
export class ServerUnavailable extends Error {}

const WORTH_RETRYING = [401, 408, 429];

function rethrow(error: Error): never {
  const status = (isAxiosError(error) && error.response?.status) || 0;
  const isRefusal = status >= 400 && status < 500 && !WORTH_RETRYING.includes(status);
  throw isRefusal ? new RequestRefused(error.message) : new ServerUnavailable(error.message);
}

export function createTransport(api: AxiosInstance, access: AxiosRequestConfig): Transport {
  return async (request) => {
    const { data } = await api.post<SyncReply | undefined>('/sync', request, access).catch(rethrow);
    if (typeof data?.cursor === 'string') return data;
    // A hotel's Wi-Fi answers everything with 200 and its own page.
    throw new ServerUnavailable(
      'Something other than your server answered. Check your connection.',
    );
  };
}
