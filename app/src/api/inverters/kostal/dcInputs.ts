/** A battery occupies input 3 of a Plenticore or PIKO BA. */
export const listPvInputNumbers = (hasBattery: boolean): number[] =>
  hasBattery ? [1, 2] : [1, 2, 3];
