export interface CrashReporter {
  /** Reports the error's type and stack. Its message is dropped, since it may quote user text. */
  reportError(error: unknown): void;
}
