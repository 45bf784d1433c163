import type { StandInHandler } from './loopbackServer';
import {
  createHorizonReply,
  createMrCalcReply,
  createPvCalcReply,
} from './pvgisReplies';

const createReply = ({ pathname, searchParams }: URL): object | undefined => {
  const getNumber = (name: string): number => Number(searchParams.get(name));
  const coordinates = { lat: getNumber('lat'), lon: getNumber('lon') };
  switch (pathname) {
    case '/PVcalc':
      return createPvCalcReply(coordinates, {
        tiltDeg: getNumber('angle'),
        azimuthDeg: getNumber('aspect') + 180,
      });
    case '/MRcalc':
      return createMrCalcReply(coordinates);
    case '/printhorizon':
      return createHorizonReply();
    default:
      return undefined;
  }
};

/** Answers like PVGIS, with the long-term means of the synthetic weather. */
export const handlePvgisRequest: StandInHandler = (url, response) => {
  const reply = createReply(url);
  response.writeHead(reply ? 200 : 404).end(JSON.stringify(reply));
};
