/** The default export of each module in `commands/`. */
export interface InspectCommand {
  /** Placeholders for the usage line, such as ["FILE"]. */
  parameterNames: string[];
  /** Returns a JSON value. The message of a thrown error is shown as is. */
  inspect: (...args: string[]) => Promise<unknown>;
}
