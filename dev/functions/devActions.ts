/** The actions share one callable, because the emulator runs a process for each function. */
export type DevRequest =
  /** Returns the last sign-in code sent to `email`, or to anyone. */
  | { action: 'getLastCode'; email?: string }
  /** Ends the day of one user now, as midnight would. */
  | { action: 'sealToday'; userId: string }
  /** Runs the named scheduled jobs, or all of them. The emulator has no scheduler. */
  | { action: 'runJobs'; jobNames?: string[] };

export interface DevResponses {
  getLastCode: { email: string; code: string } | null;
  sealToday: void;
  runJobs: void;
}
