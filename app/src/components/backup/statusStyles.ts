import type { IconDiscProps } from '@/components/styled/IconDisc';
import type { BackupStatus } from '@/selectors/backup';

/** "notRestored": the account has a backup that this phone has never opened. */
export type DisplayedStatus = BackupStatus | 'notRestored';

const WARNING_STYLE: IconDiscProps = {
  tone: 'warning',
  icon: 'alert-triangle',
};

export const STATUS_STYLES: Record<DisplayedStatus, IconDiscProps> = {
  off: { tone: 'accent', icon: 'cloud' },
  notRestored: { tone: 'info', icon: 'download' },
  upToDate: { tone: 'success', icon: 'shield' },
  pending: { tone: 'info', icon: 'clock-outline' },
  uploading: { tone: 'info', icon: 'refresh' },
  unreachable: { tone: 'info', icon: 'cloud-off' },
  failed: WARNING_STYLE,
  sessionLost: WARNING_STYLE,
  conflict: WARNING_STYLE,
  discarded: WARNING_STYLE,
  damagedData: WARNING_STYLE,
  noSystems: WARNING_STYLE,
  tooLarge: WARNING_STYLE,
};
