import { z } from 'zod';

import type { IsoDate } from '../calendar';
import { decodeTextTable } from '../places';

export const REGISTER_PATH = '/v1/register';

/** The solar units of the postcodes near a location, nearest postcode first. */
export const registerResponseSchema = z.object({
  postcodes: z.array(
    z.object({
      postcode: z.string(),
      /**
       * A text table. Columns: id, kWp, power limit in kW, start date, module
       * count, orientation, 1 for a plug-in unit or else 0.
       */
      units: z.string(),
    }),
  ),
});

export type RegisterResponse = z.infer<typeof registerResponseSchema>;

const UNIT_ORIENTATIONS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
  'tracking',
  'eastWest',
] as const;

export type UnitOrientation = (typeof UNIT_ORIENTATIONS)[number];

/** A solar unit of the market master data register. `null` means not stated. */
export interface RegisterUnit {
  /** "SEE" and twelve digits. */
  id: string;
  postcode: string;
  kwp: number;
  /** The inverter's power or the feed-in cap, where that is below `kwp`. */
  powerLimitKw: number | null;
  startDate: IsoDate | null;
  moduleCount: number | null;
  orientation: UnitOrientation | null;
  isPlugIn: boolean;
}

export const decodeRegisterUnits = (
  response: RegisterResponse,
): RegisterUnit[] =>
  response.postcodes.flatMap(({ postcode, units }) =>
    decodeTextTable(units).map(
      ([
        id = '',
        kwp,
        limitKw,
        startDate = '',
        moduleCount,
        orientation,
        isPlugIn,
      ]) => ({
        id,
        postcode,
        kwp: Number(kwp),
        powerLimitKw: limitKw ? Number(limitKw) : null,
        startDate: startDate === '' ? null : startDate,
        moduleCount: moduleCount ? Number(moduleCount) : null,
        orientation:
          UNIT_ORIENTATIONS.find(name => name === orientation) ?? null,
        isPlugIn: isPlugIn === '1',
      }),
    ),
  );
