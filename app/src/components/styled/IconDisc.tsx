import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icons/Icon';
import type { IconName } from '@/components/icons/iconPaths';
import { useAppTheme } from '@/hooks/useAppTheme';
import { SPACING } from '@/theme/dimensions';
import type { Tone } from '@/theme/tones';
import { TONE_COLORS } from '@/theme/tones';

export interface IconDiscProps {
  icon: IconName;
  tone: Tone;
}

export const IconDisc: FC<IconDiscProps> = ({ icon, tone }) => {
  const { colors } = useAppTheme();
  const { container, onContainer } = TONE_COLORS[tone];
  return (
    <View style={[styles.disc, { backgroundColor: colors[container] }]}>
      <Icon name={icon} size={28} color={colors[onContainer]} />
    </View>
  );
};

const styles = StyleSheet.create({
  disc: {
    alignSelf: 'flex-start',
    padding: 1.5 * SPACING,
    borderRadius: 4 * SPACING,
  },
});
