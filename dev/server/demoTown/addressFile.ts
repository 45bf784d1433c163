import { toCoordinates } from '@sonnensoll/core/roofs';
import { convertToUtm } from '@sonnensoll/server/geodata/utm';

import type { DemoBuilding } from './layout';
import { DEMO_BUILDINGS, DEMO_TOWN } from './layout';

const HEADER =
  'nba;oid;qua;landschl;land;regbezschl;regbez;kreisschl;kreis;gmdschl;gmd;ottschl;ott;strschl;str;hnr;adz;zone;ostwert;nordwert;postplz;postonm;postonmzus;postott\r\n';

const formatRow = (house: DemoBuilding): string => {
  const { name, postcode, street, center } = DEMO_TOWN;
  const numberAndSuffix = house.houseNumber.replace(/^\d+/, '$&;');
  const utmPoint = convertToUtm(32, toCoordinates(center, house.center))
    .map(value => value.toFixed(3))
    .join(';');
  return `N;${house.id};A;09;Bayern;6;Unterfranken;79;Würzburg;999;${name};0000;;00001;${street.name};${numberAndSuffix};32;${utmPoint};${postcode};${name};;\r\n`;
};

/** Formats the demo town's addresses as HK-DE 5.2. */
export const formatAddressFile = (): string =>
  HEADER +
  DEMO_BUILDINGS.filter(building => !building.isGarage)
    .map(formatRow)
    .join('');
