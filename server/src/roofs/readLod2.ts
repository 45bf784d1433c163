import { parse } from 'node:path';

import type { Credit } from '../geodata/importRecords';
import { readSourceFiles } from '../geodata/sourceFiles';
import { findState } from '../geodata/states';
import { readXmlRecords } from '../geodata/xmlRecords';
import type { BuildingModel } from './buildingModel';
import { createCityGmlReader } from './cityGmlReader';

export interface Lod2Building extends BuildingModel {
  /** The name of the state's tile, or `null` for any other file. */
  tile: string | null;
  credit: Credit;
}

/** Archives may hold metadata as XML too. */
const MEMBER_PATTERN = /\.gml$|^lod2(?!.*meta).*\.xml$/i;

/** Easting and northing in km, as in "LoD2_32_280_5657_1_NW" or "690_5334". */
const TILE_NAME_PATTERN = /\d{3}[_-][56]\d{3}(?!\d)/;

/** AdV ids start with "DE" and the state. City states show in the address. */
const findCredit = (
  building: BuildingModel,
  fileStem: string,
): Credit | undefined =>
  findState('code', /^DE([A-Z]{2})/.exec(building.id)?.[1]) ??
  findState('code', /_([A-Z]{2})$/.exec(fileStem.toUpperCase())?.[1]) ??
  findState('name', building.addresses[0]?.town ?? undefined);

/** Reads LoD2 CityGML. Yields `null` for each skipped building. */
export const readLod2 = (path: string): AsyncGenerator<Lod2Building | null> =>
  readSourceFiles(path, MEMBER_PATTERN, async function* (file) {
    const fileStem = parse(file.name).name;
    const tile = TILE_NAME_PATTERN.test(fileStem)
      ? fileStem.toLowerCase()
      : null;
    let credit: Credit = { provider: file.name, license: null };
    for await (const building of readXmlRecords(
      file.readText(),
      createCityGmlReader(),
    )) {
      credit = (building && findCredit(building, fileStem)) ?? credit;
      yield building && { tile, credit, ...building };
    }
  });
