import { createReadStream } from 'node:fs';
import { basename } from 'node:path';
import type { Readable } from 'node:stream';
import { StringDecoder } from 'node:string_decoder';
import { createGunzip } from 'node:zlib';

import yauzl from 'yauzl';

/** A plain file, the content of a gzip file, or one member of a zip archive. */
export interface SourceFile {
  /** The base name, without ".gz". */
  name: string;
  isArchiveMember: boolean;
  readText: (encoding?: 'utf8' | 'utf16le') => AsyncGenerator<string>;
}

const createSourceFile = (
  name: string,
  isArchiveMember: boolean,
  openStream: () => Readable | Promise<Readable>,
): SourceFile => ({
  name,
  isArchiveMember,
  async *readText(encoding) {
    const decoder = new StringDecoder(encoding);
    for await (const chunk of await openStream()) {
      yield decoder.write(chunk as Buffer);
    }
  },
});

const openGzipStream = (path: string): Readable => {
  const gunzip = createGunzip();
  return createReadStream(path)
    .on('error', error => gunzip.destroy(error))
    .pipe(gunzip);
};

export const readFirstChunk = async (file: SourceFile): Promise<string> => {
  for await (const chunk of file.readText()) {
    return chunk;
  }
  return '';
};

export async function* listSourceFiles(
  path: string,
  memberPattern: RegExp,
): AsyncGenerator<SourceFile> {
  if (/\.zip$/i.test(path)) {
    const archive = await yauzl.openPromise(path);
    for await (const entry of archive.eachEntry()) {
      const name = basename(entry.fileName);
      // macOS adds a metadata member "._NAME" for each file that it zips.
      if (memberPattern.test(name) && !name.startsWith('._')) {
        yield createSourceFile(name, true, () =>
          archive.openReadStreamPromise(entry),
        );
      }
    }
  } else if (path.endsWith('.gz')) {
    yield createSourceFile(basename(path, '.gz'), false, () =>
      openGzipStream(path),
    );
  } else {
    yield createSourceFile(basename(path), false, () => createReadStream(path));
  }
}

/**
 * Streams the records that `readFile` finds at `path`. In a zip archive it
 * reads each member whose base name matches `memberPattern`.
 */
export async function* readSourceFiles<Item>(
  path: string,
  memberPattern: RegExp,
  readFile: (file: SourceFile) => AsyncIterable<Item>,
): AsyncGenerator<Item> {
  let fileCount = 0;
  for await (const file of listSourceFiles(path, memberPattern)) {
    fileCount += 1;
    try {
      yield* readFile(file);
    } catch (error) {
      throw file.isArchiveMember && error instanceof Error
        ? new Error(`${file.name}: ${error.message}`, { cause: error })
        : error;
    }
  }
  if (fileCount === 0) {
    throw new Error(`no archive member matches ${String(memberPattern)}`);
  }
}
