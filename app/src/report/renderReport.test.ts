import { expect, test } from 'vitest';

import type { Alert } from '@sonnensoll/core/alerts';
import { createFakeServices } from '@sonnensoll/test/fakes/fakeServices';
import { buildSystem } from '@sonnensoll/test/support/builders';

import { getRuntime } from '@/runtime';
import { systemSaved } from '@/slices/systems';
import { excusedDaySeries } from '@/storage/series/excusedDays';
import { inverterLogDaySeries } from '@/storage/series/inverterLogDays';
import { meterReadingSeries } from '@/storage/series/meterReadings';
import { syncExpectations } from '@/tasks/syncExpectations';

import type { ReportData } from './collectReportData';
import { collectReportData } from './collectReportData';
import { renderReport } from './renderReport';

/** March 2025 yields 20 of 24 expected kWh a day, and one measured day is excused. */
const collectData = async (system = buildSystem()) => {
  const { store, series } = await getRuntime(
    createFakeServices({ now: () => Date.parse('2026-05-10') }),
  );
  store.dispatch(systemSaved(system));
  series.write(meterReadingSeries, system.id, [
    ['2025-03-01', { date: '2025-03-01', counterKwh: 0 }],
    ['2025-04-01', { date: '2025-04-01', counterKwh: 620 }],
  ]);
  series.write(inverterLogDaySeries, system.id, [
    ['2025-03-05', { kwh: 20, quality: 'measured' }],
  ]);
  series.write(excusedDaySeries, system.id, [['2025-03-05', 'snow']]);
  await store.dispatch(syncExpectations());
  return collectReportData(store.getState(), series, 2025);
};

const renderText = (data: ReportData) =>
  renderReport(data, 'en')
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');

const renderAlertText = async (
  overrides: Partial<Alert>,
  system = buildSystem(),
) => {
  const alert: Alert = {
    id: 'alert',
    openedDate: '2025-06-01',
    days: [],
    systemId: 'house',
    type: 'stringFail',
    status: 'closed',
    startDate: '2025-06-01',
    endDate: '2025-06-09',
    missingKwh: 120,
    ...overrides,
  };
  return renderText({ ...(await collectData(system)), alerts: [alert] });
};

test('name and address are escaped wherever they appear', async () => {
  const data = await collectData(
    buildSystem({ name: '<b>Haus & Hof</b>', address: '<b>Weg</b> 1' }),
  );

  const document = renderReport(data, 'de');

  expect(document).toContain('&lt;b&gt;Haus &amp; Hof&lt;/b&gt;');
  expect(document).not.toContain('<b>');
});

test('a month with an excused day shows its total beside the counted energy', async () => {
  expect(renderText(await collectData())).toContain(
    'March 620 kWh 600 kWh 720 kWh 83% Watch 120 kWh €42.00',
  );
});

test('a month without data shows no zero', async () => {
  expect(renderText(await collectData())).toContain('April – – – – – – May');
});

test('an incomplete year is marked', async () => {
  expect(renderText(await collectData())).toContain(
    'Incomplete year: Days recorded: 31 of 365',
  );
});

test('an alert is listed with its period and missing energy', async () => {
  expect(await renderAlertText({})).toContain(
    'String failed House 1 June 2025 to 9 June 2025 120 kWh',
  );
});

test('a string alert names its string', async () => {
  const pvString = {
    inputId: '2',
    name: 'West roof',
    roofFaceId: 'south',
    moduleCount: 8,
    nominalVoltageV: null,
  };
  const inverter = {
    make: 'fronius',
    address: '127.0.0.1:1',
    hasPassword: false,
    strings: [pvString],
    unusedInputIds: [],
  };

  expect(
    await renderAlertText({ stringId: '2' }, buildSystem({ inverter })),
  ).toContain('String failed House · West roof');
});

test('an alert that is still open from an earlier year is listed', async () => {
  expect(
    await renderAlertText({
      status: 'open',
      startDate: '2024-12-01',
      endDate: '2024-12-20',
    }),
  ).toContain('since 1 December 2024, still open');
});

test.each<[string, Partial<Alert>]>([
  ['that was withdrawn', { status: 'withdrawn' }],
  ['of another system', { systemId: 'garage' }],
  ['of another year', { startDate: '2024-06-01', endDate: '2024-06-09' }],
])('an alert %s is not listed', async (_, overrides) => {
  expect(await renderAlertText(overrides)).toContain('No alerts are stored');
});
