import PQueue from 'p-queue';

import { LOCATION_OVER_SEA_CODE } from '@sonnensoll/core/api';
import type { Coordinates } from '@sonnensoll/core/location';
import { roundCoordinates } from '@sonnensoll/core/location';
import type { FaceClimate } from '@sonnensoll/core/model';
import type { FaceOrientation } from '@sonnensoll/core/system';

import type { UpstreamOptions } from '../http/fetchUpstream';
import {
  fetchUpstream,
  retryUpstream,
  UpstreamStatusError,
} from '../http/fetchUpstream';
import { HttpError } from '../http/HttpError';
import type { HorizontalMeans, PvgisFace } from './parseReplies';
import {
  parseHorizonReply,
  parseMrCalcReply,
  parsePvCalcReply,
  SOUTH_AZIMUTH_DEG,
} from './parseReplies';

export interface PvgisSite
  extends HorizontalMeans, Pick<FaceClimate, 'horizon'> {
  /** The requested location, or a neighbour if that one lies in the sea. */
  landCoordinates: Coordinates;
}

export interface PvgisClient {
  fetchSite: (coordinates: Coordinates) => Promise<PvgisSite>;
  fetchFace: (
    landCoordinates: Coordinates,
    orientation: FaceOrientation,
  ) => Promise<PvgisFace>;
}

const DEFAULT_TIMEOUT_MS = 15_000;
const MAX_REPLY_BYTES = 1_000_000;
/** PVGIS allows 30 per IP address. */
const MAX_CALLS_PER_SECOND = 20;
const MAX_QUEUED_CALL_COUNT = 200;
/** The value of PVGIS's own calculator. */
const SYSTEM_LOSS_PCT = 14;

/** The location itself, then its neighbours at 0.01° and 0.02°. */
const listCandidates = ({ lat, lon }: Coordinates): Coordinates[] => [
  { lat, lon },
  ...[0.01, 0.02].flatMap(step =>
    [
      { lat, lon: lon + step },
      { lat, lon: lon - step },
      { lat: lat - step, lon },
      { lat: lat + step, lon },
    ].map(roundCoordinates),
  ),
];

const isOverSea = (error: unknown): boolean =>
  error instanceof UpstreamStatusError &&
  error.status === 400 &&
  error.body.includes('over the sea');

export const createPvgisClient = ({
  baseUrl,
  timeoutMs = DEFAULT_TIMEOUT_MS,
  retryDelayMs,
}: UpstreamOptions): PvgisClient => {
  const queue = new PQueue({
    intervalCap: MAX_CALLS_PER_SECOND,
    interval: 1000,
  });

  const callTool = async <Reply>(
    tool: string,
    parameters: Record<string, number>,
    parseText: (text: string) => Reply,
  ): Promise<Reply> => {
    if (queue.size >= MAX_QUEUED_CALL_COUNT) {
      throw new Error(`${MAX_QUEUED_CALL_COUNT} calls are already queued`);
    }
    const url = new URL(`${tool}?outputformat=json`, baseUrl);
    for (const [name, value] of Object.entries(parameters)) {
      url.searchParams.set(name, String(value));
    }
    const attempt = async (): Promise<Reply> => {
      const body = await fetchUpstream({
        url,
        timeoutMs,
        maxBytes: MAX_REPLY_BYTES,
      });
      return parseText(body.toString());
    };
    return retryUpstream(
      () => queue.add(attempt, { throwOnTimeout: true }),
      retryDelayMs,
    );
  };

  return {
    fetchSite: async coordinates => {
      for (const { lat, lon } of listCandidates(coordinates)) {
        try {
          const means = await callTool(
            'MRcalc',
            { lat, lon, horirrad: 1 },
            parseMrCalcReply,
          );
          const horizon = await callTool(
            'printhorizon',
            { lat, lon },
            parseHorizonReply,
          );
          return { ...means, horizon, landCoordinates: { lat, lon } };
        } catch (error) {
          if (!isOverSea(error)) {
            throw error;
          }
        }
      }
      throw new HttpError(
        422,
        LOCATION_OVER_SEA_CODE,
        'PVGIS has no data for this location, which lies in the sea',
      );
    },
    fetchFace: ({ lat, lon }, { tiltDeg, azimuthDeg }) =>
      callTool(
        'PVcalc',
        {
          lat,
          lon,
          angle: tiltDeg,
          aspect: azimuthDeg - SOUTH_AZIMUTH_DEG,
          peakpower: 1,
          loss: SYSTEM_LOSS_PCT,
        },
        parsePvCalcReply,
      ),
  };
};
