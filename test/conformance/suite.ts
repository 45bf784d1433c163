export interface ConformanceContext {
  samplesDirectory: string;
  /** Runs `assertion` and records whether it threw. */
  runCheck: (
    title: string,
    assertion: () => void | Promise<void>,
  ) => Promise<void>;
  /** Prints a documented miss of a target. It does not count as passed. */
  reportMiss: (title: string) => void;
}

/** The default export of each module in `suites/`. */
export type ConformanceSuite = (context: ConformanceContext) => Promise<void>;
