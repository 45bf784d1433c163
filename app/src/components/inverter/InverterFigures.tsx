import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { MS_PER_MINUTE } from '@sonnensoll/core/calendar';
import type { PvSystem } from '@sonnensoll/core/system';

import { sumAll, sumKnown } from '@/api/inverters/nullableMath';
import { getProductionW } from '@/api/inverters/readings';
import { FigureCard } from '@/components/styled/FigureCard';
import { FigureGrid } from '@/components/styled/primitives';
import { useFormatter } from '@/hooks/useFormatter';
import { useLastReadText } from '@/hooks/useLastReadText';
import { useSeriesReader } from '@/hooks/useSeriesReader';
import { useStoreSelector } from '@/hooks/useStoreSelector';
import { useToday } from '@/hooks/useToday';
import { getRunningYield } from '@/selectors/inverterHours';
import { isInverterSystem } from '@/selectors/inverterState';
import { selectNowMs } from '@/selectors/state';
import { UNKNOWN_VALUE } from '@/utils/getFormatter';

const MAX_POWER_AGE_MS = 10 * MS_PER_MINUTE;

export interface InverterFiguresProps {
  /** Systems with manual entry count as not included. */
  systems: PvSystem[];
}

/** Today's yield and the current power, summed over `systems`. */
export const InverterFigures: FC<InverterFiguresProps> = ({ systems }) => {
  const { t } = useTranslation();
  const { formatKwh, formatPower, formatTime } = useFormatter();
  const readSeries = useSeriesReader();
  const today = useToday();
  const nowMs = useStoreSelector(selectNowMs);
  const { bySystemId } = useStoreSelector(state => state.inverters);

  const inverterSystems = systems.filter(isInverterSystem);
  const states = inverterSystems.map(({ id }) => bySystemId[id]);
  const snapshots = states.map(state => state?.snapshot);
  const readTimesMs = snapshots.flatMap(
    snapshot => snapshot?.timestampMs ?? [],
  );
  const lastReadText = useLastReadText(
    readTimesMs.length > 0 ? Math.min(...readTimesMs) : undefined,
  );
  const powerW = sumAll(
    snapshots.map(snapshot =>
      snapshot && nowMs - snapshot.timestampMs <= MAX_POWER_AGE_MS
        ? getProductionW(snapshot)
        : null,
    ),
  );
  const yields = inverterSystems.flatMap(
    system => getRunningYield(readSeries, system, today) ?? [],
  );
  const todayKwh = sumKnown(yields.map(({ kwh }) => kwh));
  const isAsleep = states.every(state => state?.status === 'asleep');

  const getYieldCaption = (): string => {
    const sinceMs = yields.find(day => day.sinceMs !== undefined)?.sinceMs;
    if (yields.length === 0) {
      return t('inverter.today.pending');
    }
    if (yields.length < systems.length) {
      return t('inverter.today.someSystems', {
        included: yields.length,
        total: systems.length,
      });
    }
    if (sinceMs !== undefined) {
      return t('inverter.today.since', { time: formatTime(sinceMs) });
    }
    return yields.some(day => day.isEstimated)
      ? t('inverter.today.estimated')
      : t('inverter.today.measured');
  };

  const getPowerText = (): string => {
    if (isAsleep) {
      return t('inverter.power.asleep');
    }
    return powerW === null ? UNKNOWN_VALUE : formatPower(powerW);
  };

  return (
    <FigureGrid>
      <FigureCard
        icon="sun"
        title={t('inverter.today.title')}
        value={todayKwh === null ? UNKNOWN_VALUE : formatKwh(todayKwh)}
        caption={getYieldCaption()}
      />
      <FigureCard
        icon={isAsleep ? 'moon' : 'bolt'}
        title={t('inverter.power.title')}
        value={getPowerText()}
        caption={lastReadText}
      />
    </FigureGrid>
  );
};
