import type { FC } from 'react';
import { Linking } from 'react-native';

import { AppButton } from '@/components/styled/AppButton';
import { ListSection } from '@/components/styled/ListSection';

import { API_URL } from '../apiUrl';

export const InboxSection: FC = () => (
  <ListSection title="Sign-in works with any address">
    <AppButton
      mode="tonal"
      icon="mail"
      label="Open the inbox"
      onPress={() => Linking.openURL(`${API_URL}/dev/inbox`)}
    />
  </ListSection>
);
