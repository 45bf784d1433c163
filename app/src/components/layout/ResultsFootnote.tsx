import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/styled/AppText';
import { useLastUpdatedText } from '@/hooks/useLastUpdatedText';

export const ResultsFootnote = memo(() => {
  const { t } = useTranslation();
  const lastUpdatedText = useLastUpdatedText();
  return (
    <AppText variant="bodySmall" color="onSurfaceVariant" align="center">
      {lastUpdatedText && `${lastUpdatedText}\n`}
      {t('overview.footnote')}
    </AppText>
  );
});
