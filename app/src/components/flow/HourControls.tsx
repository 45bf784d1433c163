import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppSlider } from '@/components/forms/AppSlider';
import { AppIconButton } from '@/components/styled/AppIconButton';
import { Fill, Row } from '@/components/styled/primitives';
import { useIsOnScreen } from '@/hooks/useIsOnScreen';
import type { FlowDay } from '@/selectors/flowDay';
import { SPACING } from '@/theme/dimensions';

import { formatHourRange } from './describeFlow';

const PLAYBACK_STEP_MS = 800;

export interface HourControlsProps {
  hourIndex: number;
  day: FlowDay;
  onChange: (hourIndex: number) => void;
}

export const HourControls = memo<HourControlsProps>(
  ({ hourIndex, day: { hours, endedHourCount }, onChange }) => {
    const { t } = useTranslation();
    const isOnScreen = useIsOnScreen();
    const [isPlaying, setIsPlaying] = useState(false);
    const hour = hours[hourIndex];
    const hasNextHour = hourIndex + 1 < endedHourCount;

    useEffect(() => {
      if (!isPlaying || !isOnScreen) {
        return undefined;
      }
      const timer = setTimeout(
        () => (hasNextHour ? onChange(hourIndex + 1) : setIsPlaying(false)),
        PLAYBACK_STEP_MS,
      );
      return () => clearTimeout(timer);
    }, [isPlaying, isOnScreen, hasNextHour, hourIndex, onChange]);

    const togglePlayback = (): void => {
      if (!isPlaying && !hasNextHour) {
        onChange(0);
      }
      setIsPlaying(!isPlaying);
    };
    const selectHour = (selectedIndex: number): void => {
      if (selectedIndex !== hourIndex) {
        setIsPlaying(false);
        onChange(selectedIndex);
      }
    };

    return (
      <Row $gap={1.5} style={styles.row}>
        <AppIconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'flow.replay.pause' : 'flow.replay.play')}
          isFilled
          onPress={togglePlayback}
        />
        <Fill>
          <AppSlider
            label={t('flow.replay.hour')}
            valueText={hour ? formatHourRange(t, hour) : ''}
            value={hourIndex}
            min={0}
            max={hours.length - 1}
            onChange={selectHour}
          />
        </Fill>
      </Row>
    );
  },
);

const styles = StyleSheet.create({
  row: { paddingHorizontal: 2 * SPACING, paddingBottom: SPACING / 2 },
});
