import type { Alert } from '@sonnensoll/core/alerts';
import type { IsoDate } from '@sonnensoll/core/calendar';
import type {
  Ageing,
  AnnualBalance,
  YearFigures,
} from '@sonnensoll/core/history';
import { computeAnnualBalance } from '@sonnensoll/core/history';
import type { PvSystem } from '@sonnensoll/core/system';

import { listDistinctAlerts } from '@/selectors/activeAlerts';
import { loadAllTimeFigures } from '@/selectors/allTimeFigures';
import { selectGridMembers } from '@/selectors/gridConnections';
import { getYearFigures } from '@/selectors/historyYears';
import type { MonthResult } from '@/selectors/portfolio';
import { getPortfolio, listMonthResults } from '@/selectors/portfolio';
import {
  selectTier,
  selectToday,
  selectVisibleSystems,
} from '@/selectors/state';
import type { SeriesStore } from '@/storage/SeriesStore';
import type { StoreState } from '@/store';

export interface ReportData {
  year: number;
  createdOn: IsoDate;
  systems: readonly PvSystem[];
  months: MonthResult[];
  systemResults: { system: PvSystem; months: MonthResult[] }[];
  figures: YearFigures | undefined;
  balance: AnnualBalance | undefined;
  co2KgPerKwh: number;
  ageing: Ageing;
  /** Of any system and year: the report picks its own. */
  alerts: readonly Alert[];
}

/** Gathers everything that the report says about the selected systems. */
export const collectReportData = async (
  state: StoreState,
  series: SeriesStore,
  year: number,
): Promise<ReportData> => {
  const { tariffs, co2KgPerKwh } = state.preferences;
  const systems = selectVisibleSystems(state);
  const today = selectToday(state);
  const scope = {
    series,
    systems,
    gridMembers: selectGridMembers(state),
    tariffs,
  };
  const { ageing } = await loadAllTimeFigures(scope, today);
  const listResults = (selection: readonly PvSystem[]): MonthResult[] =>
    listMonthResults(
      getPortfolio(series.getSnapshot(), selection, tariffs, today),
      year,
    );
  const months = listResults(systems);
  return {
    year,
    createdOn: today,
    systems,
    months,
    systemResults: systems.map(system => ({
      system,
      months: listResults([system]),
    })),
    figures: getYearFigures(scope, year),
    balance: computeAnnualBalance(months),
    co2KgPerKwh,
    ageing,
    alerts: systems.flatMap(system =>
      listDistinctAlerts(series.getSnapshot(), system, selectTier(state)),
    ),
  };
};
