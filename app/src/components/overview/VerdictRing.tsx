import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getMonth } from '@sonnensoll/core/calendar';
import type { Verdict } from '@sonnensoll/core/verdict';
import {
  isImplausiblyHigh,
  isWinterMonth,
  toDisplayPercent,
} from '@sonnensoll/core/verdict';

import { RayRing } from '@/components/charts/RayRing';
import { AppText } from '@/components/styled/AppText';
import { NoticeCard } from '@/components/styled/NoticeCard';
import { StatusPill } from '@/components/styled/StatusPill';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import type { MonthResult } from '@/selectors/portfolio';
import { VERDICT_STYLES } from '@/theme/tones';
import { joinSystemNames } from '@/utils/joinSystemNames';

export interface VerdictRingProps extends Pick<MonthResult, 'omittedSystems'> {
  verdict: Verdict;
}

const RING_SIZE = 248;
/** Light within this share of the typical month counts as usual weather. */
const USUAL_WEATHER_TOLERANCE = 0.05;

const classifyWeather = ({
  expectedKwh,
  clippedKwh,
  typicalKwh,
}: Verdict): 'sunnier' | 'usual' | 'duller' => {
  const difference = (expectedKwh + clippedKwh) / typicalKwh - 1;
  if (Math.abs(difference) <= USUAL_WEATHER_TOLERANCE) {
    return 'usual';
  }
  return difference > 0 ? 'sunnier' : 'duller';
};

/** The ring and the sentence that explains it. */
export const VerdictRing: FC<VerdictRingProps> = ({
  verdict,
  omittedSystems,
}) => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatEur, formatMonth, formatPercent } = useFormatter();
  const weatherKey =
    verdict.month === getMonth(useToday()) ? 'weatherSoFar' : 'weather';
  const { tone, icon, chartColor } = VERDICT_STYLES[verdict.state];
  const isRatioTooHigh = isImplausiblyHigh(verdict);
  const state = t(`overview.states.${verdict.state}`);
  const percent = formatPercent(toDisplayPercent(verdict.ratio));
  const shortfall = t('overview.shortfallAmount', {
    amount: formatEur(verdict.shortfallEur),
  });

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t('overview.ringLabel', { state, percent, shortfall })}
      >
        <RayRing
          size={RING_SIZE}
          litShare={verdict.ratio}
          color={colors[chartColor]}
        >
          <StatusPill tone={tone} icon={icon} label={state} />
          <AppText variant="displayLarge" maxFontSizeMultiplier={1}>
            {percent}
          </AppText>
          <AppText
            variant="titleSmall"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={1.1}
          >
            {shortfall}
          </AppText>
        </RayRing>
      </View>
      <AppText variant="bodyLarge" align="center">
        {t(`overview.sentence.${isRatioTooHigh ? 'tooHigh' : verdict.state}`, {
          percent,
          weather: t(`overview.${weatherKey}.${classifyWeather(verdict)}`, {
            month: formatMonth(verdict.month, 'MMMM'),
          }),
        })}
      </AppText>
      {verdict.state !== 'normal' && isWinterMonth(verdict.month) && (
        <NoticeCard
          tone="info"
          icon="snow"
          message={t('overview.winterHint')}
        />
      )}
      {isRatioTooHigh && (
        <NoticeCard
          tone="warning"
          icon="info"
          message={t('overview.highRatioHint')}
        />
      )}
      {omittedSystems.length > 0 && (
        <NoticeCard
          tone="info"
          icon="info"
          message={t('overview.omitted', {
            names: joinSystemNames(omittedSystems.map(({ system }) => system)),
          })}
        />
      )}
    </>
  );
};
