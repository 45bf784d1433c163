import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import { LRUCache } from 'lru-cache';

import type { ExpectationQuery } from '@sonnensoll/core/api';

import { deduplicateCalls } from '../deduplicateCalls';
import type { ClimateDependencies } from '../pvgis/climateLoader';
import { createClimateLoader } from '../pvgis/climateLoader';
import { createWeatherVersionReader } from '../weather/weatherVersion';
import { computeExpectation } from './computeExpectation';

/** A JSON response body by content encoding. */
interface EncodedBody {
  identity: Buffer;
  gzip: Buffer;
}

/** Any import changes `weatherVersion`, so an older entry is never found again. */
interface CacheKey {
  weatherVersion: number;
  query: ExpectationQuery;
}

const MAX_CACHE_BYTES = 128_000_000;

/** The default level takes twice as long, for a body that is 4 % smaller. */
const GZIP_OPTIONS = { level: 5 };

const compressGzip = promisify(gzip);

export const createExpectationCache = (
  dependencies: ClimateDependencies,
): ((query: ExpectationQuery) => Promise<EncodedBody>) => {
  const { database } = dependencies;
  const loadClimate = createClimateLoader(dependencies);
  const readWeatherVersion = createWeatherVersionReader(database);
  const cache = new LRUCache<string, EncodedBody>({
    maxSize: MAX_CACHE_BYTES,
    // A small Buffer keeps the whole allocation behind it alive.
    sizeCalculation: body =>
      body.identity.buffer.byteLength + body.gzip.buffer.byteLength,
  });

  const computeEntry = deduplicateCalls(
    async (key: CacheKey): Promise<EncodedBody> => {
      const response = await computeExpectation(
        database,
        loadClimate,
        key.query,
      );
      const identity = Buffer.from(JSON.stringify(response));
      const body = {
        identity,
        gzip: await compressGzip(identity, GZIP_OPTIONS),
      };
      cache.set(JSON.stringify(key), body);
      return body;
    },
  );

  return async query => {
    const key = { weatherVersion: await readWeatherVersion(), query };
    return cache.get(JSON.stringify(key)) ?? computeEntry(key);
  };
};
