import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, StyleSheet, View } from 'react-native';

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';

import { Icon } from '@/components/icons/Icon';
import type { IconName } from '@/components/icons/iconPaths';
import { AppText } from '@/components/styled/AppText';
import { useAppTheme } from '@/hooks/useAppTheme';
import { SPACING } from '@/theme/dimensions';
import type { TabName } from '@/types/navigation';

export interface TabBarItemProps extends Pick<BottomTabBarProps, 'navigation'> {
  name: TabName;
  isSelected: boolean;
  isInRail: boolean;
}

const TAB_ICONS: Record<TabName, IconName> = {
  Overview: 'sun',
  History: 'chart-bar',
  Flow: 'flow',
  Systems: 'solar-panel',
  Settings: 'sliders',
};

export const TabBarItem = memo<TabBarItemProps>(
  ({ name, isSelected, isInRail, navigation }) => {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const backgroundColor = isSelected ? colors.primaryContainer : colors.card;
    return (
      <Pressable
        // iOS maps "tab" to no accessibility trait.
        role={Platform.OS === 'ios' ? 'button' : 'tab'}
        aria-selected={isSelected}
        onPress={() => navigation.navigate(name)}
        style={({ pressed }) => [
          styles.item,
          isInRail ? styles.railItem : styles.barItem,
          pressed && styles.pressed,
        ]}
      >
        <View style={[styles.pill, { backgroundColor }]}>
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
  },
);

const styles = StyleSheet.create({
  item: { alignItems: 'center', gap: SPACING / 2 },
  barItem: { flexGrow: 1, paddingVertical: 1.25 * SPACING },
  // Shrinks to fit between the system bars of a phone in landscape.
  railItem: { flexBasis: 9 * SPACING, flexShrink: 1, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  pill: {
    width: 54,
    height: 32,
    borderRadius: 16,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
