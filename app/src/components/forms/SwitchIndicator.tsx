import type { FC } from 'react';
import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icons/Icon';
import { useAppTheme } from '@/hooks/useAppTheme';

export interface SwitchIndicatorProps {
  isOn: boolean;
}

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRANSITION_MS = 150;

/** Draws a Material 3 switch. The surrounding row is the control. */
export const SwitchIndicator: FC<SwitchIndicatorProps> = ({ isOn }) => {
  const { colors } = useAppTheme();
  const targetX = isOn ? THUMB_TRAVEL : 0;
  const [translateX] = useState(() => new Animated.Value(targetX));
  const scale = translateX.interpolate({
    inputRange: [0, THUMB_TRAVEL],
    outputRange: [2 / 3, 1],
  });

  useEffect(() => {
    Animated.timing(translateX, {
      toValue: targetX,
      duration: TRANSITION_MS,
      useNativeDriver: true,
    }).start();
  }, [translateX, targetX]);

  return (
    <View
      style={[
        styles.track,
        {
          backgroundColor: isOn ? colors.primary : colors.surfaceVariant,
          borderColor: isOn ? colors.primary : colors.outline,
        },
      ]}
    >
      <Animated.View
        style={[
          styles.thumb,
          {
            backgroundColor: isOn ? colors.onPrimary : colors.outline,
            transform: [{ translateX }, { scale }],
          },
        ]}
      >
        {isOn && <Icon name="check" size={16} color={colors.primary} />}
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  track: { width: 52, padding: 2, borderWidth: 2, borderRadius: 16 },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
