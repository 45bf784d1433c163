import type { IsoDate } from '@sonnensoll/core/calendar';

interface PushTokenRow {
  token: string;
  sessionId: string;
  /** In Europe/Berlin. */
  lastWakeUpDate: IsoDate | null;
  /** The ticket of the last wake-up, until its receipt has been read. */
  ticketId: string | null;
  ticketIssuedAt: Date | null;
}

declare module '../database/database' {
  interface Tables {
    pushTokens: PushTokenRow;
  }
}
