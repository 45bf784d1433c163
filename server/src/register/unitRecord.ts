import { z } from 'zod';

import { roundToDecimals } from '@sonnensoll/core/math';
import type { RegisterUnit, UnitOrientation } from '@sonnensoll/core/register';

import { parseDecimal } from '../geodata/fields';

export interface UnitRecord extends RegisterUnit {
  isDecommissioned: boolean;
}

/**
 * The only fields that are read; names and operators are not among them. A
 * catalogue field holds a code in the XML export, and a label in the CSV.
 */
export type UnitField =
  | 'id'
  | 'postcode'
  | 'grossPowerKw'
  | 'netPowerKw'
  | 'feedInCap'
  | 'startDate'
  | 'moduleCount'
  | 'orientation'
  | 'kind'
  | 'status';

export type UnitFields = Partial<Record<UnitField, string>>;

type Catalog<Value> = [code: string, labelPattern: RegExp, value: Value][];

const ORIENTATIONS: Catalog<UnitOrientation> = [
  ['695', /^Nord$/i, 'north'],
  ['696', /^Nord-Ost$/i, 'northEast'],
  ['697', /^Ost$/i, 'east'],
  ['698', /^Süd-Ost$/i, 'southEast'],
  ['699', /^Süd$/i, 'south'],
  ['700', /^Süd-West$/i, 'southWest'],
  ['701', /^West$/i, 'west'],
  ['702', /^Nord-West$/i, 'northWest'],
  ['703', /^nachgeführt$/i, 'tracking'],
  ['704', /^Ost-West$/i, 'eastWest'],
];

const FEED_IN_FRACTIONS: Catalog<number> = [
  ['803', /70\s?%/, 0.7],
  ['804', /60\s?%/, 0.6],
  ['805', /50\s?%/, 0.5],
];

const PLUG_IN_KINDS: Catalog<true> = [['2961', /^Steckerfertig/i, true]];
const FINAL_STATUSES: Catalog<true> = [['38', /^(Endgültig|Dauerhaft)/i, true]];

/** Earlier dates, such as 1900-01-01, are placeholders. */
const EARLIEST_START_DATE = '1980-01-01';
const MAX_MODULE_COUNT = 10_000_000;

const findCatalogValue = <Value>(
  catalog: Catalog<Value>,
  text = '',
): Value | null =>
  catalog.find(
    ([code, labelPattern]) => code === text || labelPattern.test(text),
  )?.[2] ?? null;

const parsePowerLimitKw = (fields: UnitFields, kwp: number): number | null => {
  const netPowerKw = parseDecimal(fields.netPowerKw);
  const limitKw = Math.min(
    netPowerKw > 0 ? netPowerKw : kwp,
    kwp * (findCatalogValue(FEED_IN_FRACTIONS, fields.feedInCap) ?? 1),
  );
  return limitKw < kwp ? roundToDecimals(limitKw, 3) : null;
};

/** Returns `null` unless id, postcode, power and any start date are valid. */
export const parseUnit = (fields: UnitFields): UnitRecord | null => {
  const { id = '', postcode = '', startDate = '' } = fields;
  const kwp = parseDecimal(fields.grossPowerKw);
  if (
    !/^SEE\d{12}$/.test(id) ||
    !/^\d{5}$/.test(postcode) ||
    !(Number.isFinite(kwp) && kwp > 0) ||
    !(startDate === '' || z.regexes.date.test(startDate))
  ) {
    return null;
  }
  const moduleCount = parseDecimal(fields.moduleCount);
  const hasModuleCount =
    Number.isInteger(moduleCount) &&
    moduleCount > 0 &&
    moduleCount <= MAX_MODULE_COUNT;
  return {
    id,
    postcode,
    kwp,
    powerLimitKw: parsePowerLimitKw(fields, kwp),
    startDate: startDate >= EARLIEST_START_DATE ? startDate : null,
    moduleCount: hasModuleCount ? moduleCount : null,
    orientation: findCatalogValue(ORIENTATIONS, fields.orientation),
    isPlugIn: findCatalogValue(PLUG_IN_KINDS, fields.kind) ?? false,
    isDecommissioned: findCatalogValue(FINAL_STATUSES, fields.status) ?? false,
  };
};
