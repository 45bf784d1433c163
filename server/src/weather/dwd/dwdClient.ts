import type { UpstreamOptions } from '../../http/fetchUpstream';
import { fetchUpstream, retryUpstream } from '../../http/fetchUpstream';
import type { ListedFile } from './parseListing';
import { parseListing } from './parseListing';
import { MAX_DWD_FILE_BYTES } from './readDwdFile';

/** Paths are relative to the root of the DWD's Climate Data Center. */
export interface DwdClient {
  listFiles: (directory: string, signal?: AbortSignal) => Promise<ListedFile[]>;
  downloadFile: (path: string, signal?: AbortSignal) => Promise<Buffer>;
}

const DEFAULT_TIMEOUT_MS = 60_000;

export const createDwdClient = ({
  baseUrl,
  timeoutMs = DEFAULT_TIMEOUT_MS,
  retryDelayMs,
}: UpstreamOptions): DwdClient => {
  const fetchPath = (path: string, signal?: AbortSignal): Promise<Buffer> =>
    fetchUpstream({
      url: new URL(path, baseUrl),
      timeoutMs,
      maxBytes: MAX_DWD_FILE_BYTES,
      signal,
    });

  return {
    listFiles: (directory, signal) =>
      retryUpstream(
        async () =>
          parseListing((await fetchPath(directory, signal)).toString()),
        retryDelayMs,
        signal,
      ),
    downloadFile: (path, signal) =>
      retryUpstream(() => fetchPath(path, signal), retryDelayMs, signal),
  };
};
