import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { getUncomparedKwh } from '@sonnensoll/core/history';
import { toDisplayPercent } from '@sonnensoll/core/verdict';

import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/styled/AppText';
import { Footnote } from '@/components/styled/Footnote';
import { Fill, Row } from '@/components/styled/primitives';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useFormatter } from '@/hooks/useFormatter';
import type { MonthResult } from '@/selectors/portfolio';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/dimensions';
import { TONE_COLORS, VERDICT_STYLES } from '@/theme/tones';

export interface MonthRowProps {
  result: MonthResult;
  isUnlocked: boolean;
  onPress: () => void;
}

export const MonthRow: FC<MonthRowProps> = ({
  result,
  isUnlocked,
  onPress,
}) => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatKwh, formatMonth, formatPercent } = useFormatter();
  const { totalKwh, isComplete } = result;
  const verdict = isUnlocked ? result.verdict : undefined;
  const verdictStyle = verdict && VERDICT_STYLES[verdict.state];

  const getCaption = (): string | undefined => {
    if (verdict) {
      const kind = getUncomparedKwh(result) > 0 ? 'partialRatio' : 'ratio';
      return t(`history.months.${kind}`, {
        percent: formatPercent(toDisplayPercent(verdict.ratio)),
        compared: formatKwh(verdict.actualKwh),
        expected: formatKwh(verdict.expectedKwh),
      });
    }
    if (totalKwh === undefined) {
      return undefined;
    }
    if (!isComplete) {
      return t('history.months.incomplete');
    }
    return isUnlocked ? t('overview.noVerdict.title') : undefined;
  };
  const name = formatMonth(result.month, 'MMMM');
  const total =
    totalKwh === undefined ? t('history.noData') : formatKwh(totalKwh);
  const state = verdict && t(`overview.states.${verdict.state}`);
  const caption = getCaption();

  return (
    <TouchableRipple
      role="button"
      aria-label={[name, total, state, caption].filter(Boolean).join(', ')}
      onPress={onPress}
    >
      <Row style={[styles.row, { borderColor: colors.outlineVariant }]}>
        {isUnlocked && (
          <Icon
            name={verdictStyle?.icon ?? 'clock-outline'}
            size={20}
            color={verdictStyle && colors[TONE_COLORS[verdictStyle.tone].main]}
          />
        )}
        <Fill>
          <AppText variant="titleSmall">{name}</AppText>
          {caption !== undefined && <Footnote>{caption}</Footnote>}
        </Fill>
        <AppText>{total}</AppText>
        <Icon name="chevron-right" size={16} />
      </Row>
    </TouchableRipple>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING / 2,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
