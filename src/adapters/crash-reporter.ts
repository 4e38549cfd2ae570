export interface CrashReporterAdapter {
  /** Records a non-fatal error, without e-mail addresses, tokens or coordinates. */
  recordError: (error: unknown) => void;
}
