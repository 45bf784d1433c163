import { BACKUP_CONTENT_TYPE } from '@sonnensoll/core/account';

import type { Bytes } from '@/types/accountServices';

const TRANSFER_TIMEOUT_MS = 300_000;

/**
 * Sends a PUT with `body`, or a GET without one. Expo's `fetch` passes bytes to
 * native code as they are, whereas React Native's XMLHttpRequest, which axios
 * uses, converts them to base64 on the JavaScript thread.
 */
export const transferBytes = async (
  url: string,
  headers: Record<string, string>,
  body?: Bytes,
): Promise<{ status: number; data: unknown }> => {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TRANSFER_TIMEOUT_MS);
  try {
    const response = await fetch(url, {
      method: body ? 'PUT' : 'GET',
      headers: body
        ? { ...headers, 'Content-Type': BACKUP_CONTENT_TYPE }
        : headers,
      body,
      signal: controller.signal,
    });
    const data: unknown =
      response.headers.get('Content-Type') === BACKUP_CONTENT_TYPE
        ? new Uint8Array(await response.arrayBuffer())
        : await response.json().catch(() => undefined);
    return { status: response.status, data };
  } finally {
    clearTimeout(timer);
  }
};
