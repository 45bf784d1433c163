export interface State {
  name: string;
  /** The first two digits of the official municipality key. */
  key: string;
  /** The ISO 3166-2 code without "DE-". */
  code: string;
  /** The state's surveying authority, as it asks to be credited. */
  provider: string;
  /** `null` where the terms of the state's open geodata are unconfirmed. */
  license: string | null;
}

const DL_BY = 'dl-de/by-2-0';
const DL_ZERO = 'dl-de/zero-2-0';
const CC_BY = 'CC BY 4.0';

// prettier-ignore
const STATE_ROWS = [
  ['01', 'SH', 'Schleswig-Holstein', 'GeoBasis-DE/LVermGeo SH', null],
  ['02', 'HH', 'Hamburg', 'Freie und Hansestadt Hamburg, LGV', DL_BY],
  ['03', 'NI', 'Niedersachsen', 'LGLN', CC_BY],
  ['04', 'HB', 'Bremen', 'Landesamt GeoInformation Bremen', null],
  ['05', 'NW', 'Nordrhein-Westfalen', 'Geobasis NRW', DL_ZERO],
  ['06', 'HE', 'Hessen', 'Hessische Verwaltung für Bodenmanagement und Geoinformation', DL_ZERO],
  ['07', 'RP', 'Rheinland-Pfalz', 'GeoBasis-DE/LVermGeoRP', null],
  ['08', 'BW', 'Baden-Württemberg', 'Datenquelle: LGL, www.lgl-bw.de', DL_BY],
  ['09', 'BY', 'Bayern', 'Bayerische Vermessungsverwaltung – www.geodaten.bayern.de', CC_BY],
  ['10', 'SL', 'Saarland', 'GeoBasis-DE/LVGL-SL', null],
  ['11', 'BE', 'Berlin', 'Geoportal Berlin', DL_ZERO],
  ['12', 'BB', 'Brandenburg', 'GeoBasis-DE/LGB', DL_BY],
  ['13', 'MV', 'Mecklenburg-Vorpommern', 'GeoBasis-DE/M-V', null],
  ['14', 'SN', 'Sachsen', 'Landesamt für Geobasisinformation Sachsen (GeoSN)', DL_BY],
  ['15', 'ST', 'Sachsen-Anhalt', 'GeoBasis-DE/LVermGeo ST', null],
  ['16', 'TH', 'Thüringen', 'GDI-Th', DL_BY],
] as const;

const STATES = STATE_ROWS.map(
  ([key, code, name, provider, license]): State => ({
    key,
    code,
    name,
    provider,
    license,
  }),
);

export const findState = (
  field: 'key' | 'code' | 'name',
  value: string | undefined,
): State | undefined => STATES.find(state => state[field] === value);
