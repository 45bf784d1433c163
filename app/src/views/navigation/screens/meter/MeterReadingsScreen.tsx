import type { FC } from 'react';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { FlashList } from '@shopify/flash-list';

import { CenteredState } from '@/components/layout/CenteredState';
import { Screen } from '@/components/layout/Screen';
import { ReadingRow } from '@/components/meter/ReadingRow';
import { AppButton } from '@/components/styled/AppButton';
import { RowSeparator } from '@/components/styled/RowSeparator';
import { useMeterReadings } from '@/hooks/useMeterReadings';
import { useSystem } from '@/hooks/useSystem';
import type { ScreenProps } from '@/types/navigation';

export const MeterReadingsScreen: FC<ScreenProps<'MeterReadings'>> = ({
  navigation,
  route: {
    params: { systemId },
  },
}) => {
  const { t } = useTranslation();
  const system = useSystem(systemId);
  const readings = useMeterReadings(systemId);
  const rows = useMemo(
    () =>
      readings
        .map((reading, index) => ({ reading, previous: readings[index - 1] }))
        .reverse(),
    [readings],
  );

  return (
    <Screen
      isNarrow
      hasOwnScrolling={rows.length > 0}
      title={t('meter.listTitle')}
      subtitle={system?.name}
      footer={
        <AppButton
          icon="plus"
          label={t('meter.add')}
          onPress={() => navigation.navigate('MeterEntry', { systemId })}
        />
      }
    >
      {rows.length === 0 ? (
        <CenteredState
          icon="meter"
          title={t('meter.noReadings')}
          message={t('overview.empty.firstMessage')}
        />
      ) : (
        <FlashList
          data={rows}
          keyExtractor={({ reading }) => reading.date}
          // Otherwise a new first row would be inserted above the visible area.
          maintainVisibleContentPosition={{ disabled: true }}
          ItemSeparatorComponent={RowSeparator}
          renderItem={({ item }) => (
            <ReadingRow
              {...item}
              onPress={() =>
                navigation.navigate('MeterEntry', {
                  systemId,
                  editedDate: item.reading.date,
                })
              }
            />
          )}
        />
      )}
    </Screen>
  );
};
