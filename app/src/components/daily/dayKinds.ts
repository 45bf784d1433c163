import type { IconName } from '@/components/icons/iconPaths';
import type { ComparedDay } from '@/selectors/comparedDays';

export const DAY_KINDS = ['sunny', 'dull', 'missing', 'excused'] as const;

type DayKind = (typeof DAY_KINDS)[number];

export const DAY_KIND_ICONS: Record<DayKind, IconName> = {
  sunny: 'sun',
  dull: 'cloud',
  missing: 'help',
  excused: 'pause',
};

export const getDayKind = (day: ComparedDay): DayKind => {
  if (day.isExcused) {
    return 'excused';
  }
  if (day.actualKwh === undefined || day.expectedKwh === undefined) {
    return 'missing';
  }
  return day.isSunny ? 'sunny' : 'dull';
};
