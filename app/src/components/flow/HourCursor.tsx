import type { FC } from 'react';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '@/hooks/useAppTheme';

import type { ChartScale } from './curvePaths';
import { SelectedHourContext } from './SelectedHourContext';

export interface HourCursorProps {
  scale: ChartScale;
}

export const HourCursor: FC<HourCursorProps> = ({ scale: { getX, getY } }) => {
  const { colors } = useAppTheme();
  const hourIndex = useContext(SelectedHourContext);
  return (
    hourIndex !== null && (
      <View
        style={[
          styles.cursor,
          {
            width: getX(1) - getX(0),
            height: getY(0),
            transform: [{ translateX: getX(hourIndex) }],
            backgroundColor: colors.primary,
          },
        ]}
      />
    )
  );
};

const styles = StyleSheet.create({
  cursor: { position: 'absolute', borderRadius: 4, opacity: 0.16 },
});
