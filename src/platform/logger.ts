export interface Logger {
  /** Records a failure that the app recovers from. */
  warn(message: string, error?: unknown): void;
  error(message: string, error?: unknown): void;
}
