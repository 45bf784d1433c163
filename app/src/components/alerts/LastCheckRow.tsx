import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { IsoDate } from '@sonnensoll/core/calendar';
import type { PvSystem } from '@sonnensoll/core/system';

import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/styled/AppText';
import { Footnote } from '@/components/styled/Footnote';
import { Fill, Row } from '@/components/styled/primitives';
import { RowSurface } from '@/components/styled/RowSurface';
import { useFormatter } from '@/hooks/useFormatter';
import { useLastCheckedText } from '@/hooks/useLastCheckedText';
import { useSeriesReader } from '@/hooks/useSeriesReader';
import { useToday } from '@/hooks/useToday';
import { findLastComparedDate } from '@/selectors/dayRecords';
import { getSystemHistory } from '@/selectors/systemHistory';
import { SPACING } from '@/theme/dimensions';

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
    <RowSurface color="card" onPress={onPress}>
      <Row $gap={1.5} style={styles.content}>
        <Icon name="clock-outline" />
        <Fill>
          <AppText variant="labelLarge">{lastCheckedText}</AppText>
          <Footnote>{description}</Footnote>
        </Fill>
        {onPress && <Icon name="chevron-right" size={20} />}
      </Row>
    </RowSurface>
  );
};

// Lower than a ListRow, because on Overview it stands above the ring.
const styles = StyleSheet.create({
  content: { paddingHorizontal: 2 * SPACING, paddingVertical: SPACING },
});
