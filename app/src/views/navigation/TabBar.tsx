import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';

import { useAppTheme } from '@/hooks/useAppTheme';
import { SPACING } from '@/theme/dimensions';
import type { TabName } from '@/types/navigation';

import { TabBarItem } from './TabBarItem';

export interface TabBarProps extends BottomTabBarProps {
  isRail: boolean;
}

/** Material's bar, with items as wide as their labels: "Einstellungen" fits 320 points. */
export const TabBar: FC<TabBarProps> = ({ state, navigation, isRail }) => {
  const { colors } = useAppTheme();
  return (
    <SafeAreaView
      role="tablist"
      edges={isRail ? ['top', 'left', 'bottom'] : ['left', 'right', 'bottom']}
      style={[
        isRail ? styles.rail : styles.bar,
        { backgroundColor: colors.card },
      ]}
    >
      {state.routes.map((route, index) => (
        <TabBarItem
          key={route.key}
          name={route.name as TabName}
          isSelected={index === state.index}
          isInRail={isRail}
          navigation={navigation}
        />
      ))}
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: SPACING / 2 },
  rail: { justifyContent: 'center', paddingHorizontal: 1.5 * SPACING },
});
