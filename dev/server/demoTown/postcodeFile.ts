import { findState } from '@sonnensoll/server/geodata/states';

/** Postcode, town, state code and approximate position. Sonnenfeld is invented. */
const DEMO_PLACES = [
  ['97999', 'Sonnenfeld', 'BY', 49.79, 9.95],
  ['97070', 'Würzburg', 'BY', 49.79, 9.93],
  ['01067', 'Dresden', 'SN', 51.06, 13.72],
  ['04109', 'Leipzig', 'SN', 51.34, 12.37],
  ['06108', 'Halle (Saale)', 'ST', 51.48, 11.97],
  ['09111', 'Chemnitz', 'SN', 50.83, 12.92],
  ['10115', 'Berlin', 'BE', 52.53, 13.38],
  ['10589', 'Berlin', 'BE', 52.53, 13.31],
  ['12043', 'Berlin', 'BE', 52.48, 13.44],
  ['14467', 'Potsdam', 'BB', 52.4, 13.06],
  ['15230', 'Frankfurt (Oder)', 'BB', 52.34, 14.55],
  ['18055', 'Rostock', 'MV', 54.09, 12.14],
  ['19053', 'Schwerin', 'MV', 53.63, 11.41],
  ['20095', 'Hamburg', 'HH', 53.55, 10.0],
  ['23552', 'Lübeck', 'SH', 53.87, 10.69],
  ['24103', 'Kiel', 'SH', 54.32, 10.13],
  ['28195', 'Bremen', 'HB', 53.08, 8.8],
  ['30159', 'Hannover', 'NI', 52.37, 9.74],
  ['33602', 'Bielefeld', 'NW', 52.02, 8.53],
  ['34117', 'Kassel', 'HE', 51.32, 9.49],
  ['38100', 'Braunschweig', 'NI', 52.26, 10.52],
  ['39104', 'Magdeburg', 'ST', 52.12, 11.63],
  ['40213', 'Düsseldorf', 'NW', 51.22, 6.77],
  ['44135', 'Dortmund', 'NW', 51.51, 7.47],
  ['45127', 'Essen', 'NW', 51.46, 7.01],
  ['45356', 'Essen', 'NW', 51.48, 6.97],
  ['48143', 'Münster', 'NW', 51.96, 7.63],
  ['50667', 'Köln', 'NW', 50.94, 6.95],
  ['52062', 'Aachen', 'NW', 50.78, 6.08],
  ['53111', 'Bonn', 'NW', 50.74, 7.1],
  ['55116', 'Mainz', 'RP', 50.0, 8.27],
  ['60311', 'Frankfurt am Main', 'HE', 50.11, 8.68],
  ['60486', 'Frankfurt am Main', 'HE', 50.12, 8.63],
  ['65183', 'Wiesbaden', 'HE', 50.08, 8.24],
  ['66111', 'Saarbrücken', 'SL', 49.24, 7.0],
  ['68159', 'Mannheim', 'BW', 49.49, 8.46],
  ['70173', 'Stuttgart', 'BW', 48.78, 9.18],
  ['76133', 'Karlsruhe', 'BW', 49.01, 8.39],
  ['79098', 'Freiburg im Breisgau', 'BW', 47.99, 7.85],
  ['80331', 'München', 'BY', 48.14, 11.57],
  ['86150', 'Augsburg', 'BY', 48.37, 10.89],
  ['89073', 'Ulm', 'BW', 48.4, 9.99],
  ['90402', 'Nürnberg', 'BY', 49.45, 11.08],
  ['93047', 'Regensburg', 'BY', 49.02, 12.09],
  ['99084', 'Erfurt', 'TH', 50.98, 11.03],
] as const;

const PLACE_POINT_ACCURACY = 4;

/** Formats the demo places as a GeoNames postal code table. */
export const formatPostcodeFile = (): string =>
  DEMO_PLACES.map(([postcode, town, stateCode, lat, lon]) => {
    const stateName = findState('code', stateCode)?.name ?? '';
    return `DE\t${postcode}\t${town}\t${stateName}\t${stateCode}\t\t\t\t\t${lat}\t${lon}\t${PLACE_POINT_ACCURACY}\n`;
  }).join('');
