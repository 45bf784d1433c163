import type { FC } from 'react';
import { useSyncExternalStore } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { AppIconButton } from '@/components/styled/AppIconButton';
import { AppText } from '@/components/styled/AppText';
import { Card, Column, Fill, Row } from '@/components/styled/primitives';

import {
  getNotificationCenter,
  omitNotification,
  subscribeToNotificationCenter,
  updateNotificationCenter,
} from './notificationCenter';

/** Stands in for the phone's notification shade. */
export const NotificationBanners: FC = () => {
  const { posted } = useSyncExternalStore(
    subscribeToNotificationCenter,
    getNotificationCenter,
  );
  return (
    <Column
      $gap={1}
      role="log"
      aria-label="Posted notifications"
      style={styles.shade}
    >
      {posted.map(({ id, title, body, target }) => (
        <Card key={id} $color="surfaceVariant" role="article">
          <Row>
            <Fill>
              <Pressable
                role="button"
                onPress={() =>
                  updateNotificationCenter({
                    posted: omitNotification(posted, id),
                    tappedTarget: target,
                  })
                }
              >
                <AppText variant="titleSmall">{title}</AppText>
                <AppText>{body}</AppText>
              </Pressable>
            </Fill>
            <AppIconButton
              icon="close"
              label="Dismiss notification"
              onPress={() =>
                updateNotificationCenter({
                  posted: omitNotification(posted, id),
                })
              }
            />
          </Row>
        </Card>
      ))}
    </Column>
  );
};

const styles = StyleSheet.create({
  shade: {
    position: 'absolute',
    top: 28,
    alignSelf: 'center',
    width: '94%',
    maxWidth: 420,
  },
});
