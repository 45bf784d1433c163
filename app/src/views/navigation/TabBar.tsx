import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';

import { Icon } from '@/components/icons/Icon';
import type { IconName } from '@/components/icons/iconPaths';
import { AppText } from '@/components/styled/AppText';
import { useAppTheme } from '@/hooks/useAppTheme';
import { SPACING } from '@/theme/dimensions';
import type { TabName } from '@/types/navigation';

export interface TabBarProps extends BottomTabBarProps {
  isRail: boolean;
}

const TAB_ICONS: Record<TabName, IconName> = {
  Overview: 'sun',
  History: 'chart-bar',
  Flow: 'flow',
  Systems: 'solar-panel',
  Settings: 'sliders',
};

/** Material's bar, with items as wide as their labels: "Einstellungen" fits 320 points. */
export const TabBar: FC<TabBarProps> = ({ state, navigation, isRail }) => {
  const { t } = useTranslation();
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
      {state.routes.map((route, index) => {
        const name = route.name as TabName;
        const isSelected = index === state.index;
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={({ pressed }) => [
              styles.item,
              !isRail && styles.barItem,
              pressed && styles.pressed,
            ]}
          >
            <View
              style={[
                styles.pill,
                {
                  backgroundColor: isSelected
                    ? colors.primaryContainer
                    : colors.card,
                },
              ]}
            >
              <Icon
                name={TAB_ICONS[name]}
                color={isSelected ? colors.onPrimaryContainer : undefined}
              />
            </View>
            <AppText
              variant="labelMedium"
              color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
              maxFontSizeMultiplier={1.1}
            >
              {t(`common.tabs.${name}`)}
            </AppText>
          </Pressable>
        );
      })}
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: SPACING / 2 },
  rail: { justifyContent: 'center', paddingHorizontal: 1.5 * SPACING },
  item: {
    alignItems: 'center',
    gap: SPACING / 2,
    paddingVertical: 1.25 * SPACING,
  },
  barItem: { flexGrow: 1 },
  pressed: { opacity: 0.6 },
  pill: {
    width: 54,
    height: 32,
    borderRadius: 16,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
