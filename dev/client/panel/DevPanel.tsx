import type { FC } from 'react';
import { useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BaseDialog } from '@/components/modals/BaseDialog';
import { AppText } from '@/components/styled/AppText';
import { useAppTheme } from '@/hooks/useAppTheme';

import type { DevControls } from '../devControls';
import { DailyJobSection } from './DailyJobSection';
import { DemoHomeSection } from './DemoHomeSection';
import { EnvironmentSection } from './EnvironmentSection';
import { InboxSection } from './InboxSection';
import { InverterSection } from './InverterSection';

export interface DevPanelProps {
  controls: DevControls;
}

export const DevPanel: FC<DevPanelProps> = ({ controls }) => {
  const { colors } = useAppTheme();
  const { top } = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        id="dev-panel-handle"
        role="button"
        aria-label="Developer panel"
        hitSlop={12}
        style={[styles.handle, { top, backgroundColor: colors.inverseSurface }]}
        onPress={() => setIsOpen(true)}
      >
        <AppText variant="labelSmall" color="inverseOnSurface">
          DEV
        </AppText>
      </Pressable>
      {isOpen && (
        <BaseDialog title="Developer panel" onDismiss={() => setIsOpen(false)}>
          <DemoHomeSection controls={controls} />
          <EnvironmentSection controls={controls} />
          <InverterSection controls={controls} />
          <DailyJobSection />
          <InboxSection />
        </BaseDialog>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    right: 64,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderBottomLeftRadius: 8,
    borderBottomRightRadius: 8,
  },
});
