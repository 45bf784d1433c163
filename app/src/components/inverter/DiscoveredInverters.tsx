import type { FC } from 'react';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { AppText } from '@/components/styled/AppText';
import { ListRow } from '@/components/styled/ListRow';
import { ListSection } from '@/components/styled/ListSection';
import { LIVE_REGION_PROPS } from '@/components/styled/liveRegion';
import { Card, Fill, Row } from '@/components/styled/primitives';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useRuntime } from '@/hooks/useRuntime';
import type { DiscoveredInverter } from '@/types/homeNetwork';

/** Devices answer within this time. The scan goes on for late ones. */
const SEARCH_DURATION_MS = 6000;

export interface DiscoveredInvertersProps {
  /** The typed address, which narrows the list. */
  address: string;
  onSelect: (inverter: DiscoveredInverter) => void;
}

export const DiscoveredInverters: FC<DiscoveredInvertersProps> = ({
  address,
  onSelect,
}) => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { homeNetwork } = useRuntime().services;
  const [invertersByAddress, setInvertersByAddress] = useState<
    Record<string, DiscoveredInverter>
  >({});
  const [isSearching, setIsSearching] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsSearching(false), SEARCH_DURATION_MS);
    const stopDiscovery = homeNetwork.discoverInverters(found =>
      setInvertersByAddress(known => ({ ...known, [found.address]: found })),
    );
    return () => {
      clearTimeout(timer);
      stopDiscovery();
    };
  }, [homeNetwork]);

  const suggestions = Object.values(invertersByAddress).filter(
    inverter =>
      inverter.address.startsWith(address) && inverter.address !== address,
  );
  if (suggestions.length > 0) {
    return (
      <ListSection title={t('inverter.discovery.found')}>
        {suggestions.map(inverter => (
          <ListRow
            key={inverter.address}
            icon="inverter"
            title={inverter.name}
            description={inverter.address}
            onPress={() => onSelect(inverter)}
          />
        ))}
      </ListSection>
    );
  }
  return (
    address === '' && (
      <Card {...LIVE_REGION_PROPS}>
        <Row $gap={1.5}>
          {isSearching && (
            <ActivityIndicator aria-hidden color={colors.primary} />
          )}
          <Fill>
            <AppText color="onSurfaceVariant">
              {t(
                isSearching
                  ? 'inverter.discovery.searching'
                  : 'inverter.discovery.none',
              )}
            </AppText>
          </Fill>
        </Row>
      </Card>
    )
  );
};
