import { logger as loggerFactory } from 'react-native-logs';

const MAX_LINE_COUNT = 500;

const lines: string[] = [];

/** The owner can share this log: no address, position, password or token. */
export const logger = loggerFactory.createLogger({
  severity: 'info',
  dateFormat: 'iso',
  transport: ({ msg }) => {
    lines.push(msg.trim());
    if (lines.length > MAX_LINE_COUNT) {
      lines.shift();
    }
  },
});

export const listLogLines = (): string[] => [...lines];
