import { DEMO_TOWN } from './layout';

type UnitElements = Record<string, string | number>;

export const REGISTER_HEADER =
  "\uFEFF<?xml version='1.0' encoding='UTF-16'?><EinheitenSolar>";
export const REGISTER_FOOTER = '</EinheitenSolar>';

const CODES = {
  operating: 35,
  southEast: 698,
  south: 699,
  southWest: 700,
  eastWest: 704,
  noCap: 802,
  cap70: 803,
  building: 853,
  plugIn: 2961,
};

/** Gross kWp, net kW, start date, module count, orientation, feed-in cap, kind. */
const UNIT_ROWS = [
  [6, 6, '2019-04-12', 20, 'south', 'noCap', 'building'],
  [9.84, 8.2, '2021-06-18', 24, 'south', 'noCap', 'building'],
  [9.9, 9, '2016-09-02', 36, 'eastWest', 'cap70', 'building'],
  [10.12, 10, '2023-03-24', 23, 'southWest', 'noCap', 'building'],
  [7.56, 7, '2013-05-30', 28, 'south', 'cap70', 'building'],
  [5.4, 5, '2010-06-21', 24, 'southEast', 'noCap', 'building'],
  [3.28, 3, '2022-08-05', 8, 'south', 'noCap', 'building'],
  [12.3, 10, '2022-10-14', 30, 'south', 'noCap', 'building'],
  [14.08, 12, '2024-04-09', 32, 'eastWest', 'noCap', 'building'],
  [0.88, 0.8, '2024-07-01', 2, 'south', 'noCap', 'plugIn'],
] as const;

export const DEMO_UNITS = UNIT_ROWS.map(
  (
    [kwp, netKw, startDate, moduleCount, orientation, cap, kind],
    index,
  ): UnitElements => ({
    EinheitMastrNummer: `SEE${String(index + 1).padStart(12, '0')}`,
    Postleitzahl: DEMO_TOWN.postcode,
    Ort: DEMO_TOWN.name,
    Inbetriebnahmedatum: startDate,
    EinheitBetriebsstatus: CODES.operating,
    Bruttoleistung: kwp,
    Nettonennleistung: netKw,
    AnzahlModule: moduleCount,
    ArtDerSolaranlage: CODES[kind],
    Leistungsbegrenzung: CODES[cap],
    Hauptausrichtung: CODES[orientation],
  }),
);

export const formatRegisterUnit = (elements: UnitElements): string => {
  const children = Object.entries(elements).map(
    ([name, value]) => `<${name}>${value}</${name}>`,
  );
  return `<EinheitSolar>${children.join('')}</EinheitSolar>`;
};

/** Formats `units` as an "EinheitenSolar" file of the bulk export. */
export const formatRegisterFile = (units: UnitElements[]): Buffer =>
  Buffer.from(
    REGISTER_HEADER + units.map(formatRegisterUnit).join('') + REGISTER_FOOTER,
    'utf16le',
  );
