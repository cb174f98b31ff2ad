export interface CrashReporter {
  /** Records an unexpected error that the app recovered from. Never throws. */
  reportError: (error: unknown) => void;
}
