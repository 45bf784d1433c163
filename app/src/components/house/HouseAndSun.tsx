import type { FC } from 'react';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createHouseModel } from '@sonnensoll/core/roofs';
import type { PvSystem } from '@sonnensoll/core/system';

import { Columns } from '@/components/layout/Columns';
import { Footnote } from '@/components/styled/Footnote';
import { useRuntime } from '@/hooks/useRuntime';
import { useToday } from '@/hooks/useToday';

import { LazyHouseView } from './LazyHouseView';
import { SunControls } from './SunControls';
import { getInitialMinute, toTimestampMs } from './sunDay';
import { SunFigures } from './SunFigures';

export interface HouseAndSunProps {
  system: PvSystem;
}

export const HouseAndSun: FC<HouseAndSunProps> = ({ system }) => {
  const { t } = useTranslation();
  const { clock } = useRuntime().services;
  const today = useToday();
  const [date, setDate] = useState(today);
  const [minuteOfDay, setMinuteOfDay] = useState(() =>
    getInitialMinute(today, clock.now(), system),
  );
  const model = useMemo(
    () => createHouseModel(system.faces, system.sitePlan),
    [system.faces, system.sitePlan],
  );
  const timestampMs = toTimestampMs(date, minuteOfDay);
  const notes = [
    t(model.isOfficial ? 'house.notes.official' : 'house.notes.schematic'),
    model.omittedFaceCount > 0 &&
      t('house.notes.omittedFaces', { count: model.omittedFaceCount }),
    t('house.notes.shadows'),
  ];

  return (
    <Columns
      start={
        <LazyHouseView
          system={system}
          model={model}
          date={date}
          timestampMs={timestampMs}
        />
      }
      end={
        <>
          <SunControls
            date={date}
            minuteOfDay={minuteOfDay}
            onDateChange={setDate}
            onMinuteChange={setMinuteOfDay}
          />
          <SunFigures location={system} date={date} timestampMs={timestampMs} />
          <Footnote>{notes.filter(Boolean).join(' ')}</Footnote>
        </>
      }
    />
  );
};
