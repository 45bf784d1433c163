import type { FC } from 'react';

import { NoticeCard } from '@/components/styled/NoticeCard';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export interface ErrorNoticeProps {
  errorText: string | undefined;
}

export const ErrorNotice: FC<ErrorNoticeProps> = ({ errorText }) => {
  useAnnouncement(errorText);
  return (
    errorText !== undefined && (
      <NoticeCard tone="error" icon="alert-triangle" message={errorText} />
    )
  );
};
