import type { FC } from 'react';

import { NoticeCard } from '@/components/styled/NoticeCard';

export interface ErrorNoticeProps {
  errorText: string | undefined;
}

export const ErrorNotice: FC<ErrorNoticeProps> = ({ errorText }) =>
  errorText !== undefined && (
    <NoticeCard tone="error" icon="alert-triangle" message={errorText} />
  );
