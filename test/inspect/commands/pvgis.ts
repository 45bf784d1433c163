import { readFile } from 'node:fs/promises';

import { roundToDecimals, sumValues } from '@sonnensoll/core/math';
import {
  parseHorizonReply,
  parseMrCalcReply,
  parsePvCalcReply,
} from '@sonnensoll/server/pvgis/parseReplies';

import type { InspectCommand } from '../command';

const command: InspectCommand = {
  parameterNames: ['FILE'],
  inspect: async path => {
    const text = new TextDecoder().decode(await readFile(path));
    // Of the three tools that the server calls, only PVcalc reports a yield.
    if (text.includes('"horizon_profile"')) {
      return { yearKwhPerKwp: null, horizon: parseHorizonReply(text) };
    }
    if (text.includes('"H(h)_m"')) {
      return { yearKwhPerKwp: null, ...parseMrCalcReply(text) };
    }
    const face = parsePvCalcReply(text);
    return {
      yearKwhPerKwp: roundToDecimals(sumValues(face.monthlyKwhPerKwp), 2),
      ...face,
    };
  },
};

export default command;
