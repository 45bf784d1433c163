import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import type { IsoDate } from '@sonnensoll/core/calendar';
import type { PvSystem } from '@sonnensoll/core/system';

import { ListRow } from '@/components/styled/ListRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useLastCheckedText } from '@/hooks/useLastCheckedText';
import { useSeriesReader } from '@/hooks/useSeriesReader';
import { useToday } from '@/hooks/useToday';
import { findLastComparedDate } from '@/selectors/dayRecords';
import { getSystemHistory } from '@/selectors/systemHistory';

export interface LastCheckRowProps {
  systems: PvSystem[];
  onPress?: () => unknown;
}

/** Also names the last compared day, since a check without new data proves nothing. */
export const LastCheckRow: FC<LastCheckRowProps> = ({ systems, onPress }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const readSeries = useSeriesReader();
  const today = useToday();
  const lastCheckedText = useLastCheckedText();

  const dates = systems.map(system =>
    findLastComparedDate(getSystemHistory(readSeries, system), today),
  );
  const describeDate = (date: IsoDate | undefined): string =>
    date
      ? t('alerts.check.comparedUntil', { date: formatDate(date) })
      : t('alerts.check.noDays');
  const description =
    new Set(dates).size > 1
      ? systems
          .map(({ name }, index) => `${name}: ${describeDate(dates[index])}`)
          .join('\n')
      : describeDate(dates[0]);

  return (
    <ListRow
      icon="clock-outline"
      title={lastCheckedText}
      description={description}
      onPress={onPress}
    />
  );
};
