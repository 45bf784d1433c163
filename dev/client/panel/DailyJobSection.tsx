import type { FC } from 'react';
import { useState, useSyncExternalStore } from 'react';

import { AppButton } from '@/components/styled/AppButton';
import { AppText } from '@/components/styled/AppText';
import { ListSection } from '@/components/styled/ListSection';

import { browserNotifier } from '../browser/browserNotifier';
import {
  getNotificationCenter,
  subscribeToNotificationCenter,
} from '../browser/notificationCenter';
import { getDevSettings } from '../devSettings';
import { runDailyJob } from '../runDailyJob';

export const DailyJobSection: FC = () => {
  const { reminders } = useSyncExternalStore(
    subscribeToNotificationCenter,
    getNotificationCenter,
  );
  const [isRunning, setIsRunning] = useState(false);
  const [result, setResult] = useState('');

  const runJob = async (): Promise<void> => {
    setIsRunning(true);
    try {
      const sentCount = await runDailyJob(
        Date.now() + getDevSettings().clockOffsetMs,
      );
      setResult(`Phones woken: ${sentCount}.`);
    } catch (error) {
      setResult(String(error));
    }
    setIsRunning(false);
  };

  return (
    <ListSection title="Notifications">
      <AppButton
        mode="tonal"
        icon="bell"
        label="Run the daily job"
        isLoading={isRunning}
        onPress={runJob}
      />
      <AppText variant="bodySmall" align="center" aria-live="polite">
        It wakes each signed-in phone once a day. {result}
      </AppText>
      {reminders.map(reminder => (
        <AppButton
          key={reminder.id}
          mode="text"
          label={`Post now: ${reminder.title}`}
          onPress={() => browserNotifier.postNotification(reminder)}
        />
      ))}
    </ListSection>
  );
};
