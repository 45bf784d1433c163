import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipSelect } from '@/components/forms/ChipSelect';

export interface ModeSelectProps {
  isLive: boolean;
  onChange: (isLive: boolean) => void;
}

export const ModeSelect = memo<ModeSelectProps>(({ isLive, onChange }) => {
  const { t } = useTranslation();
  return (
    <ChipSelect
      label={t('flow.mode')}
      options={[
        { value: true, label: t('flow.live.title') },
        { value: false, label: t('flow.replay.title') },
      ]}
      value={isLive}
      onChange={onChange}
    />
  );
});
