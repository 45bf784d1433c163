import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountRow } from '@/components/account/AccountRow';
import { NotificationsRow } from '@/components/alerts/NotificationsRow';
import { BackupRow } from '@/components/backup/BackupRow';
import { BelowFold } from '@/components/layout/BelowFold';
import { Columns } from '@/components/layout/Columns';
import { Deferred } from '@/components/layout/Deferred';
import { Screen } from '@/components/layout/Screen';
import { AppearanceSection } from '@/components/settings/AppearanceSection';
import { Co2FactorRow } from '@/components/settings/Co2FactorRow';
import { InformationSection } from '@/components/settings/InformationSection';
import { SubscriptionRow } from '@/components/settings/SubscriptionRow';
import { TariffRow } from '@/components/settings/TariffRow';
import { ListSection } from '@/components/styled/ListSection';

export const SettingsTab: FC = () => {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.Settings')}>
      <Columns
        start={
          <>
            <ListSection title={t('settings.servicesSection')}>
              <SubscriptionRow />
              <NotificationsRow />
              <AccountRow />
              <BackupRow />
            </ListSection>
            <ListSection title={t('settings.valuation')}>
              <TariffRow kind="electricity" />
              <TariffRow kind="feedIn" />
              <Co2FactorRow />
            </ListSection>
            <AppearanceSection />
          </>
        }
        end={
          <Deferred>
            <BelowFold>
              <InformationSection />
            </BelowFold>
          </Deferred>
        }
      />
    </Screen>
  );
};
