import type { AppConfig } from '@/app/appConfig';

/** The text of each file of an archive, by path. A media file has none. */
export type ArchiveTexts = Record<string, string | null>;

/** A `label` matches the start of a control's accessible name. */
export type Action =
  | { kind: 'launch' }
  | { kind: 'launchInBackground' }
  | { kind: 'initializeModules' }
  // Changes the server without notifying a listener. Null `fields` delete the document.
  | {
      kind: 'setDocument';
      collectionId: string;
      documentId: string;
      fields: FirestoreFields | null;
    }
  // Sets the archive that the document picker returns.
  | { kind: 'setArchive'; texts: ArchiveTexts }
  | { kind: 'openLink'; url: string }
  | { kind: 'press'; role: string; label: string }
  | { kind: 'enterText'; label: string; text: string };

export interface Step {
  action: Action;
  /** The run fails unless a visible text or label contains this after the action. */
  expectedText?: string;
  /** The benchmark reports only the steps that have a name. */
  name?: string;
  /** The virtual time until the next step, if it is not `STEP_DURATION_MS`. */
  durationMs?: number;
}

/** What survives a restart of the app. */
interface DeviceData {
  storedValues: Record<string, string>;
  byteCountsByPath: Record<string, number>;
}

/** A value in the JSON form of Firestore's REST API. Exactly one property is set. */
export interface FirestoreValue {
  arrayValue?: { values?: FirestoreValue[] };
  booleanValue?: boolean;
  doubleValue?: number;
  integerValue?: string;
  mapValue?: { fields: FirestoreFields };
  nullValue?: null;
  stringValue?: string;
  timestampValue?: string;
}

export type FirestoreFields = Record<string, FirestoreValue>;

export interface ServerData {
  /** The account that any sign-in code opens. */
  userId: string;
  /** The time at which each run starts, on the server and on the phone. */
  startTimeMs: number;
  timeZone: string;
  /** Keyed by collection id, then by document id. */
  collections: Record<string, Record<string, FirestoreFields>>;
}

export interface RunOptions {
  steps: Step[];
  server: ServerData;
  /** Defaults to a new installation. */
  device?: DeviceData;
  isOnline?: boolean;
  /** For the camera, the microphone and the location. Notifications are always permitted. */
  hasPermissions?: boolean;
}

export interface RunParameters extends Required<RunOptions> {
  platform: 'android' | 'ios';
  appConfig: AppConfig;
  /** In the order in which the bundle defines the modules. */
  modulePaths: string[];
}

export interface RunResult {
  /** Exceptions, unhandled rejections, console warnings and failed steps. */
  errors: string[];
  device: DeviceData;
  writtenDocumentPaths: string[];
  /** The name of the callable of each request, in the order of the requests. */
  callableNames: string[];
  /** The real time of each named step's tasks. */
  durationsMsByStepName: Record<string, number>;
  /** What the app reported to the system after a background run. */
  isBackgroundRunComplete?: boolean;
  /** For each call of `markTaskBoundary`, the step to which the preceding work counts, if any. */
  taskStepNames: (string | null)[];
}
