import type { IsoDate } from '../calendar';
import { roundToDecimals, sumBy } from '../math';
import type { Tariffs } from '../prices';
import { getPriceEurPerKwh } from '../prices';
import type { PvSystem } from '../system';

/** Usual for a home without a battery. */
const DEFAULT_SELF_USE_SHARE = 0.3;

export interface EnergyValue {
  kwh: number;
  eur: number;
  /** The rest of `kwh` and `eur` is self-use. */
  feedInKwh: number;
  feedInEur: number;
}

export const getSelfUseShare = (system: PvSystem): number =>
  system.selfUseShare ?? DEFAULT_SELF_USE_SHARE;

/** Values self-use at the price and feed-in at the tariff of `date`. */
export const valueEnergy = (
  { kwh, feedInKwh }: Pick<EnergyValue, 'kwh' | 'feedInKwh'>,
  tariffs: Tariffs,
  date: IsoDate,
): EnergyValue => {
  const feedInEur = feedInKwh * getPriceEurPerKwh(tariffs.feedIn, date);
  const selfUseEur =
    (kwh - feedInKwh) * getPriceEurPerKwh(tariffs.electricity, date);
  return { kwh, eur: selfUseEur + feedInEur, feedInKwh, feedInEur };
};

/** Makes a sum of exactly n.5 round the same way in any order of addition. */
export const removeFloatError = (kwh: number): number =>
  roundToDecimals(kwh, 6);

export const sumEnergyValues = (
  items: readonly { value: EnergyValue }[],
): EnergyValue => ({
  kwh: removeFloatError(sumBy(items, ({ value }) => value.kwh)),
  eur: sumBy(items, ({ value }) => value.eur),
  feedInKwh: sumBy(items, ({ value }) => value.feedInKwh),
  feedInEur: sumBy(items, ({ value }) => value.feedInEur),
});
