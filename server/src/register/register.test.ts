import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import {
  decodeRegisterUnits,
  REGISTER_PATH,
  registerResponseSchema,
} from '@sonnensoll/core/register';
import { importContent } from '@sonnensoll/dev/server/demoTown/importContent';
import { importDemoGeodata } from '@sonnensoll/dev/server/demoTown/importDemoGeodata';
import { DEMO_TOWN } from '@sonnensoll/dev/server/demoTown/layout';
import { formatRegisterFile } from '@sonnensoll/dev/server/demoTown/registerFile';
import { createZip } from '@sonnensoll/test/support/geodataFiles';
import type { GeodataServer } from '@sonnensoll/test/support/geodataServer';
import { createGeodataServer } from '@sonnensoll/test/support/geodataServer';

import importer from '../cli/importers/register';

const UNIT = {
  EinheitMastrNummer: 'SEE900000000001',
  Postleitzahl: '97999',
  Bruttoleistung: '9.9',
  Nettonennleistung: '8.2',
  Inbetriebnahmedatum: '2021-06-08',
  AnzahlModule: 24,
  Hauptausrichtung: 700,
};

const EXPECTED_UNIT = {
  id: 'SEE900000000001',
  postcode: '97999',
  kwp: 9.9,
  powerLimitKw: 8.2,
  startDate: '2021-06-08',
  moduleCount: 24,
  orientation: 'southWest',
  isPlugIn: false,
};

const CSV = `\uFEFFMaStR-Nr. der Einheit;Energieträger;Postleitzahl;Bruttoleistung der Einheit;Nettonennleistung der Einheit;Inbetriebnahmedatum der Einheit;Anzahl der Solar-Module;Hauptausrichtung der Solar-Module
SEE900000000001;Solare Strahlungsenergie;97999;9,9;8,2;8.6.2021;24;Süd-West
SEE900000000002;Speicher;97999;5;5;8.6.2021;;
`;

let server: GeodataServer;

beforeAll(async () => {
  server = await createGeodataServer();
  await importDemoGeodata(server);
});
beforeEach(() => server.pool.query('TRUNCATE register_units'));
afterAll(() => server.close());

const importUnits = (...units: Record<string, string | number>[]) =>
  importContent(
    server,
    importer,
    'Gesamtdatenexport.zip',
    createZip({
      'AnlagenEegSolar_1.xml': '<AnlagenEegSolar/>',
      'EinheitenSolar_1.xml': formatRegisterFile(units),
    }),
  );

const listUnits = async (position = DEMO_TOWN.center) =>
  decodeRegisterUnits(
    registerResponseSchema.parse(await server.getJson(REGISTER_PATH, position)),
  );

describe('bulk export', () => {
  it('serves an imported unit', async () => {
    await importUnits(UNIT);

    expect(await listUnits()).toEqual([EXPECTED_UNIT]);
  });

  it('serves no unit of a distant postcode', async () => {
    await importUnits(UNIT);

    expect(await listUnits({ lat: 48.14, lon: 11.57 })).toEqual([]);
  });

  it.each([
    [{ Leistungsbegrenzung: 803 }, { powerLimitKw: 6.93 }],
    [{ Nettonennleistung: '9.9' }, { powerLimitKw: null }],
    [{ Nettonennleistung: '' }, { powerLimitKw: null }],
    [{ Inbetriebnahmedatum: '1900-01-01' }, { startDate: null }],
    [{ AnzahlModule: '' }, { moduleCount: null }],
    [{ ArtDerSolaranlage: 2961 }, { isPlugIn: true }],
  ])('reads %j as %j', async (elements, expected) => {
    await importUnits({ ...UNIT, ...elements });

    expect(await listUnits()).toMatchObject([expected]);
  });

  it.each<Record<string, string>>([
    { Postleitzahl: 'DK-9999' },
    { Bruttoleistung: '' },
    { Inbetriebnahmedatum: '2021-02-30' },
    { NameStromerzeugungseinheit: 'Dach < 10 kW' },
    { NameStromerzeugungseinheit: 'Dach <Ost>' },
  ])('skips a unit with %j', async elements => {
    expect(await importUnits({ ...UNIT, ...elements }, UNIT)).toBe(
      '1 records imported, 1 skipped',
    );
  });

  it('keeps a unit whose free text has malformed entities', async () => {
    await importUnits({ NameStromerzeugungseinheit: '&#x1F; A & B', ...UNIT });

    expect(await listUnits()).toEqual([EXPECTED_UNIT]);
  });

  it('does not store the name of a unit', async () => {
    await importUnits({ ...UNIT, NameStromerzeugungseinheit: 'Mustermann' });

    const { rows } = await server.pool.query('SELECT * FROM register_units');
    expect(JSON.stringify(rows[0])).not.toContain('Mustermann');
  });

  it('stops serving a unit that a later export lists as shut down', async () => {
    await importUnits(UNIT);
    await importUnits({ ...UNIT, EinheitBetriebsstatus: 38 });

    expect(await listUnits()).toEqual([]);
  });
});

describe('web export', () => {
  it('serves the solar units only', async () => {
    await importContent(server, importer, 'Stromerzeuger.csv', CSV);

    expect(await listUnits()).toEqual([EXPECTED_UNIT]);
  });

  it('names a missing column', async () => {
    await expect(
      importContent(
        server,
        importer,
        'a.csv',
        CSV.replace('Postleitzahl', 'X'),
      ),
    ).rejects.toThrow('"Postleitzahl"');
  });
});
