import type { FC } from 'react';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IsoDate } from '@sonnensoll/core/calendar';
import { MS_PER_HOUR } from '@sonnensoll/core/calendar';

import { BackfillNotice } from '@/components/inverter/BackfillNotice';
import { Columns } from '@/components/layout/Columns';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useIsOnScreen } from '@/hooks/useIsOnScreen';
import { useIsUnlocked } from '@/hooks/useIsUnlocked';
import { useLiveFlow } from '@/hooks/useLiveFlow';
import { useSeriesReader } from '@/hooks/useSeriesReader';
import { useStoreSelector } from '@/hooks/useStoreSelector';
import { useToday } from '@/hooks/useToday';
import {
  findDefaultHourIndex,
  getFlowDay,
  getRecordedRange,
} from '@/selectors/flowDay';
import type { FlowScope } from '@/selectors/flowScope';
import { selectLiveStatus } from '@/selectors/flowScope';
import { selectNowMs } from '@/selectors/state';
import type { StoreState } from '@/store';
import { CARD_RADIUS, MIN_TOUCH_SIZE, SPACING } from '@/theme/dimensions';

import { BatteryCard } from './BatteryCard';
import { BatteryWarning } from './BatteryWarning';
import { DayPicker } from './DayPicker';
import { formatHourRange } from './describeFlow';
import { FlowDiagram } from './FlowDiagram';
import { HourControls } from './HourControls';
import { LiveStatusNotice } from './LiveStatusNotice';
import { ModeSelect } from './ModeSelect';
import { OutputCard } from './OutputCard';
import { ReplayDiagram } from './ReplayDiagram';
import { ScopeNotes } from './ScopeNotes';
import { SelectedHourContext } from './SelectedHourContext';
import { TotalsCard } from './TotalsCard';

export interface FlowViewProps {
  scope: FlowScope;
}

/** Selecting the hour instead of the minute avoids recomputing the day. */
const selectHourStartMs = (state: StoreState): number =>
  Math.floor(selectNowMs(state) / MS_PER_HOUR) * MS_PER_HOUR;

export const FlowView: FC<FlowViewProps> = ({ scope }) => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const readSeries = useSeriesReader();
  const today = useToday();
  const hourStartMs = useStoreSelector(selectHourStartMs);
  const liveStatus = useStoreSelector(state => selectLiveStatus(state, scope));
  const isOnScreen = useIsOnScreen();
  const hasBatteryCheck = useIsUnlocked('batteryCheck') && scope.hasBattery;
  const [prefersLive, setPrefersLive] = useState(true);
  const [selectedDate, setSelectedDate] = useState<IsoDate>();
  const [selectedHourIndex, setSelectedHourIndex] = useState<number>();

  const isLive = prefersLive && liveStatus === 'connected';
  const live = useLiveFlow(scope, isLive && isOnScreen);
  const recordedRange = useMemo(
    () => getRecordedRange(readSeries, scope),
    [readSeries, scope],
  );
  const date = isLive ? today : (selectedDate ?? recordedRange?.to ?? today);
  const day = useMemo(
    () => getFlowDay(readSeries, scope, date, hourStartMs),
    [readSeries, scope, date, hourStartMs],
  );
  const hourIndex = Math.min(
    selectedHourIndex ?? findDefaultHourIndex(day),
    day.hours.length - 1,
  );
  // The slider responds first, and the diagram follows in an interruptible render.
  const shownHourIndex = Math.min(
    useDeferredValue(hourIndex),
    day.hours.length - 1,
  );
  const hour = isLive ? undefined : day.hours[shownHourIndex];
  const timeText = hour ? formatHourRange(t, hour) : t('flow.live.now');

  const diagram = hour ? (
    <>
      <ReplayDiagram hour={hour} hasBattery={scope.hasBattery} />
      <HourControls
        hourIndex={hourIndex}
        day={day}
        onChange={setSelectedHourIndex}
      />
    </>
  ) : (
    <FlowDiagram
      frame={live}
      hasBattery={scope.hasBattery}
      status={
        live.isCurrent
          ? { tone: 'success', icon: 'wifi', label: t('flow.live.title') }
          : { tone: 'info', icon: 'refresh', label: t('flow.live.connecting') }
      }
    />
  );

  return (
    <SelectedHourContext value={hour ? shownHourIndex : null}>
      {liveStatus !== 'connected' && <LiveStatusNotice status={liveStatus} />}
      <Columns
        start={
          <>
            <View style={styles.toolbar}>
              {liveStatus === 'connected' && (
                <ModeSelect isLive={isLive} onChange={setPrefersLive} />
              )}
              {!isLive && (
                <DayPicker
                  date={date}
                  firstDate={recordedRange?.from ?? today}
                  onChange={setSelectedDate}
                />
              )}
            </View>
            <View style={[styles.diagram, { backgroundColor: colors.card }]}>
              {diagram}
            </View>
            {hasBatteryCheck && (
              <BatteryWarning
                scope={scope}
                day={day}
                isExportingNow={live.isBatteryExporting}
              />
            )}
            <ScopeNotes scope={scope} />
          </>
        }
        end={
          <>
            <OutputCard day={day} />
            <TotalsCard day={day} />
            {hasBatteryCheck && (
              <BatteryCard
                day={day}
                state={(hour ?? live).state}
                timeText={timeText}
              />
            )}
            {scope.members.map(({ system }) => (
              <BackfillNotice key={system.id} systemId={system.id} />
            ))}
          </>
        }
      />
    </SelectedHourContext>
  );
};

const styles = StyleSheet.create({
  toolbar: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING,
  },
  diagram: { borderRadius: CARD_RADIUS, overflow: 'hidden' },
});
