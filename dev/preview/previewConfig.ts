import { getEmulatorPorts } from '../emulators/ports';

export const PREVIEW_CONFIG_URL = '/config.json';

export interface TestLogin {
  userId: string;
  email: string;
  displayName: string;
  description: string;
  avatarUrl: string;
}

/** The configuration that the preview server sends to the page. */
export interface PreviewConfig {
  portOffset: number;
  /** Differs on each start of the server. */
  runId: string;
  /** The images that the camera stand-in shows. */
  sceneUrls: string[];
  testLogins: TestLogin[];
}

export function getPreviewUrl(portOffset: number): string {
  return `http://localhost:${getEmulatorPorts(portOffset).preview}`;
}
