/** The actions share one callable, because the emulator runs a process for each function. */
export type DevRequest =
  /** Returns the last sign-in code sent to `email`, or to any address when `email` is omitted. */
  | { action: 'getLastCode'; email?: string }
  /** Seals the drafts of `userId` and expires their globe posts immediately. */
  | { action: 'sealToday'; userId: string }
  /** Runs the named scheduled jobs, or all of them. The emulator has no scheduler. */
  | { action: 'runJobs'; jobNames?: string[] };

export interface DevResponses {
  getLastCode: { email: string; code: string } | null;
  sealToday: void;
  runJobs: void;
}
