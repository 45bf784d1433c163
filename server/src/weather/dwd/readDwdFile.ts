import { buffer } from 'node:stream/consumers';
import { crc32 } from 'node:zlib';

import yauzl from 'yauzl';

import { getErrorMessage } from '../../getErrorMessage';
import type { Station } from '../tables';
import type { RadiationGrid } from './parseGrid';
import { parseGrid } from './parseGrid';
import type { ProductFile } from './parseProductFile';
import { parseProductFile } from './parseProductFile';
import { parseStationGeography, parseStationList } from './parseStations';

export type DwdDocument =
  | { kind: 'stationList'; stations: Station[] }
  | { kind: 'geography'; station: Station }
  | { kind: 'product'; file: ProductFile }
  | { kind: 'grid'; grid: RadiationGrid };

/** Packed or unpacked. The longest hourly record unpacks to about 65 MB. */
export const MAX_DWD_FILE_BYTES = 200_000_000;

const ZIP_SIGNATURE = 'PK';
const RELEVANT_MEMBER_PATTERN =
  /(^|\/)((produkt|Metadaten_Geographie)[^/]*\.txt|\w[^/]*\.asc)$/i;
const HEADER_LENGTH = 4096;

export const assertFileSize = (byteCount: number): void => {
  if (byteCount > MAX_DWD_FILE_BYTES) {
    throw new Error(
      `the content has ${byteCount} bytes, the limit is ${MAX_DWD_FILE_BYTES}`,
    );
  }
};

const parseDocument = async (bytes: Buffer): Promise<DwdDocument> => {
  // Only names use the DWD's Latin-1. Every field that is parsed is ASCII.
  const text = new TextDecoder().decode(bytes);
  const header = text.slice(0, HEADER_LENGTH);
  if (/MESS_DATUM/i.test(header)) {
    return { kind: 'product', file: await parseProductFile(text) };
  }
  if (/geoBreite/i.test(header)) {
    return { kind: 'stationList', stations: parseStationList(text) };
  }
  if (/Stationshoehe;Geogr\.Breite/i.test(header)) {
    return { kind: 'geography', station: parseStationGeography(text) };
  }
  if (/^NCOLS\s/im.test(header)) {
    return { kind: 'grid', grid: parseGrid(text) };
  }
  throw new Error(
    'unknown format, expected a DWD radiation file, station list or grid',
  );
};

const extractRelevantMembers = async (bytes: Buffer): Promise<Buffer[]> => {
  const members: Buffer[] = [];
  let unpackedByteCount = 0;
  try {
    const archive = await yauzl.fromBufferPromise(bytes);
    for await (const entry of archive.eachEntry()) {
      if (!RELEVANT_MEMBER_PATTERN.test(entry.fileName)) {
        continue;
      }
      unpackedByteCount += entry.uncompressedSize;
      assertFileSize(unpackedByteCount);
      const member = await buffer(await archive.openReadStreamPromise(entry));
      // yauzl verifies sizes, but not checksums.
      if (crc32(member) !== entry.crc32) {
        throw new Error(`checksum mismatch in ${entry.fileName}`);
      }
      members.push(member);
    }
  } catch (error) {
    throw new Error(
      `cannot unpack the zip archive: ${getErrorMessage(error)}`,
      { cause: error },
    );
  }
  return members;
};

/** Parses a DWD text file, or each relevant member of a DWD zip archive. */
export const readDwdFile = async (bytes: Buffer): Promise<DwdDocument[]> => {
  const isZip = bytes.toString('latin1', 0, 2) === ZIP_SIGNATURE;
  const members = isZip ? await extractRelevantMembers(bytes) : [bytes];
  if (members.length === 0) {
    throw new Error(
      'the zip archive has no produkt*.txt, Metadaten_Geographie*.txt or *.asc member',
    );
  }
  return Promise.all(members.map(parseDocument));
};
