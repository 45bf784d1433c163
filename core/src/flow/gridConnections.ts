import type { EnergyHour } from '../inverter';
import { sumBy } from '../math';

/** Energy that was spread between counter readings is precise only over days. */
const MIN_COMPARED_HOUR_COUNT = 72;
const IMPORT_TOLERANCE_SHARE = 0.15;
/** About a night's purchase, which spreading can move out of the compared hours. */
const IMPORT_TOLERANCE_KWH = 5;

type MeterHour = Pick<EnergyHour, 'gridImportKwh'>;

/**
 * Whether two meters recorded such different purchases that they cannot be at
 * one grid connection. Both lists must cover the same hours.
 */
export const hasDifferentImport = (
  leftHours: readonly MeterHour[],
  rightHours: readonly MeterHour[],
): boolean => {
  const pairs = leftHours.flatMap(({ gridImportKwh: leftKwh }, index) => {
    const rightKwh = rightHours[index]?.gridImportKwh ?? null;
    return leftKwh === null || rightKwh === null ? [] : [{ leftKwh, rightKwh }];
  });
  const leftTotalKwh = sumBy(pairs, pair => pair.leftKwh);
  const rightTotalKwh = sumBy(pairs, pair => pair.rightKwh);
  const toleranceKwh =
    IMPORT_TOLERANCE_KWH +
    IMPORT_TOLERANCE_SHARE * Math.max(leftTotalKwh, rightTotalKwh);
  return (
    pairs.length >= MIN_COMPARED_HOUR_COUNT &&
    Math.abs(leftTotalKwh - rightTotalKwh) > toleranceKwh
  );
};

/** Each member joins the first site in which it is separate from no other. */
export const splitSite = <Member>(
  members: readonly Member[],
  areSeparate: (left: Member, right: Member) => boolean,
): Member[][] => {
  const sites: Member[][] = [];
  for (const member of members) {
    const site = sites.find(others =>
      others.every(other => !areSeparate(member, other)),
    );
    if (site) {
      site.push(member);
    } else {
      sites.push([member]);
    }
  }
  return sites;
};
