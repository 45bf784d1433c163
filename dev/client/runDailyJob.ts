import { API_URL } from './apiUrl';
import { updateDevSettings } from './devSettings';

/**
 * Moves the app's clock to `nowMs` without a refresh, and runs the backend's
 * real job for that time. Resolves to the number of phones woken.
 */
export const runDailyJob = async (nowMs: number): Promise<number> => {
  updateDevSettings({ clockOffsetMs: nowMs - Date.now() });
  const response = await fetch(`${API_URL}/dev/push/run`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ nowMs }),
  });
  if (!response.ok) {
    throw new Error(`/dev/push/run answered HTTP ${response.status}`);
  }
  const { sentCount } = (await response.json()) as { sentCount: number };
  return sentCount;
};
