import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import type { PvSystem } from '@sonnensoll/core/system';

import type { IconName } from '@/components/icons/iconPaths';
import { ListRow } from '@/components/styled/ListRow';
import { ListSection } from '@/components/styled/ListSection';
import { useFaceDescriptions } from '@/hooks/useFaceDescriptions';
import { useFormatter } from '@/hooks/useFormatter';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { WizardStep } from '@/types/navigation';

export interface SystemSetupSectionProps {
  system: PvSystem;
}

/** One row per wizard step, each of which opens that step for editing. */
export const SystemSetupSection: FC<SystemSetupSectionProps> = ({ system }) => {
  const { t } = useTranslation();
  const { formatDate, formatKwp, formatQuantity } = useFormatter();
  const navigation = useStackNavigation();
  const faceDescriptions = useFaceDescriptions(system.faces);
  const powerFacts = [
    formatKwp(system.kwp),
    system.powerLimitKw &&
      t('systems.details.limitedTo', {
        power: formatQuantity(system.powerLimitKw, 'kW', 2),
      }),
    system.startDate &&
      t('systems.details.since', { date: formatDate(system.startDate) }),
    system.registerUnitId &&
      t('wizard.register.unitId', { id: system.registerUnitId }),
  ];
  const rows: [WizardStep, IconName, string][] = [
    ['address', 'map-marker', system.address || t('systems.devicePosition')],
    ['power', 'solar-panel', powerFacts.filter(Boolean).join(' · ')],
    ['roofs', 'compass', faceDescriptions.join('\n')],
    ['source', 'inverter', t(`systems.sources.${system.source}`)],
  ];
  return (
    <ListSection title={t('systems.edit')}>
      {rows.map(([step, icon, description]) => (
        <ListRow
          key={step}
          icon={icon}
          title={t(`systems.details.${step}`)}
          description={description}
          onPress={() =>
            navigation.navigate('SystemWizard', { systemId: system.id, step })
          }
        />
      ))}
    </ListSection>
  );
};
