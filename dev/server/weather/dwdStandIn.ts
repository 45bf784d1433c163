import type { StandInHandler } from './loopbackServer';

export interface ServedFile {
  path: string;
  /** Shown in the listing. A new value makes the server import the file again. */
  modified: string;
  createContent: () => Buffer | string;
}

const formatListing = (directory: string, files: ServedFile[]): string =>
  [
    `<html><body><h1>Index of /${directory}</h1><pre><a href="../">../</a>`,
    ...files
      .filter(({ path }) => path.startsWith(directory))
      .map(({ path, modified }) => {
        const name = path.slice(directory.length);
        return `<a href="${name}">${name}</a>   ${modified}`;
      }),
    '</pre></body></html>',
  ].join('\r\n');

/** Serves files and directory listings like the DWD's open data server. */
export const createDwdStandIn =
  (listFiles: () => ServedFile[]): StandInHandler =>
  (url, response) => {
    const path = url.pathname.slice(1);
    const files = listFiles();
    if (path.endsWith('/')) {
      response.end(formatListing(path, files));
      return;
    }
    const file = files.find(candidate => candidate.path === path);
    response.writeHead(file ? 200 : 404).end(file?.createContent());
  };
