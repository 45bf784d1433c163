import type { FC } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { NoticeCard } from './NoticeCard';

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
