import { sumValues } from '@sonnensoll/core/math';
import type { RadiationGrid } from '@sonnensoll/server/weather/dwd/parseGrid';
import { readDwdFile } from '@sonnensoll/server/weather/dwd/readDwdFile';
import { readLocalFile } from '@sonnensoll/server/weather/dwd/readLocalFile';

import type { InspectCommand } from '../command';
import { summarizeProductFile } from '../summarizeProductFile';

const summarizeGrid = ({ rows, ...georeference }: RadiationGrid): object => {
  const values = rows.flat().filter(kwhM2 => kwhM2 !== null);
  return {
    ...georeference,
    cellCount: values.length,
    meanKwhM2: sumValues(values) / values.length,
  };
};

const command: InspectCommand = {
  parameterNames: ['FILE'],
  inspect: async path => {
    const documents = await readDwdFile(await readLocalFile(path));
    const document = documents.find(({ kind }) => kind !== 'geography');
    switch (document?.kind) {
      case 'product':
        return summarizeProductFile(document.file);
      case 'stationList':
        return { days: [], stations: document.stations };
      case 'grid':
        return { days: [], grid: summarizeGrid(document.grid) };
      default:
        throw new Error(
          'the file holds only station metadata, and no produkt*.txt with measurements',
        );
    }
  },
};

export default command;
