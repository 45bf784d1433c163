import { createInverterClient } from '@/api/inverters/client';
import { InverterError } from '@/api/inverters/InverterError';
import { INVERTER_MAKES, isInverterMake } from '@/api/inverters/registry';

import { createNodeEnvironment } from '../../fakes/inverterEnvironment';
import type { InspectCommand } from '../command';
import { describeInverterError, summarizeSnapshot } from '../inverterOutput';

const command: InspectCommand = {
  parameterNames: ['MAKE', 'HOST[:PORT]'],
  inspect: async (makeText, address) => {
    const make = makeText.toLowerCase();
    if (!isInverterMake(make)) {
      throw new Error(`MAKE must be one of: ${INVERTER_MAKES.join(', ')}`);
    }
    const password = process.env.INVERTER_PASSWORD;
    try {
      const snapshot = await createInverterClient(createNodeEnvironment())
        .getConnection({ make, address, password })
        .readSnapshot();
      return summarizeSnapshot(snapshot);
    } catch (error) {
      throw error instanceof InverterError
        ? new Error(describeInverterError(error))
        : error;
    }
  },
};

export default command;
