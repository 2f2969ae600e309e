import type { User } from '@fernday/domain';
import type { View } from 'react-native';

import type { Services } from '@/lib/services';
import type { DeviceAuthAvailability } from '@/platform/deviceAuth';
import type { SaveResult, SharedFile, ShareResult } from '@/platform/shareSheet';
import type { WidgetSnapshot } from '@/platform/widget';

import { createFakePushGateway } from '../../dev/fakePush';
import { createFakeAccountRepository } from './fakeAccountRepository';
import { createFakeAuthRepository } from './fakeAuthRepository';
import { createFakeCamera } from './fakeCamera';
import { createFakeEmailRepository } from './fakeEmailRepository';
import { createFakeFriendRepositories } from './fakeFriendRepositories';
import { createFakeFriendServer } from './fakeFriendServer';
import { createFakeGlobeRepository } from './fakeGlobeRepository';
import { createFakeImportRepository } from './fakeImportRepository';
import { createFakeJournalServices } from './fakeJournalServices';
import { createFakeLinks } from './fakeLinks';
import { createFakePermissions, type PermissionStatuses } from './fakePermissions';
import { createFakeDocumentPicker, createFakeImagePicker } from './fakePickers';
import { buildUser, createFakeUserRepository } from './fakeUserRepository';
import { createFakeZipArchive } from './fakeZipArchive';
import { TEST_USER_ID } from './momentFactory';

export type TestServices = ReturnType<typeof createTestServices>;

interface TestServicesOptions {
  isSignedIn?: boolean;
  /** Fields of the document of `TEST_USER_ID`, or null for an account without a profile. */
  user?: Partial<User> | null;
  permissions?: PermissionStatuses;
  initialUrl?: string;
}

/** Creates a phone and its server in memory. `renderApp` adds the views, which need React Native. */
export function createTestServices({
  isSignedIn = true,
  user = {},
  permissions,
  initialUrl,
}: TestServicesOptions = {}) {
  const journalServices = createFakeJournalServices();
  const { clock, connection: network, fileSystem, server } = journalServices;
  const auth = createFakeAuthRepository(network, isSignedIn ? TEST_USER_ID : null);
  const users = createFakeUserRepository(network);
  const friendServer = createFakeFriendServer();
  users.setUser(TEST_USER_ID, user && buildUser(user));

  /** Changes the document of `TEST_USER_ID` on the server. */
  function updateUser(getFields: (currentUser: User) => Partial<User>): void {
    const currentUser = users.getUser(TEST_USER_ID);
    users.setUser(TEST_USER_ID, { ...currentUser, ...getFields(currentUser) });
  }

  const services = {
    ...journalServices,
    appInfo: {
      version: '1.0.0',
      platform: 'ios',
      supportEmail: 'support@example.com',
      inviteOrigin: 'https://example.com',
    },
    deviceAuth: {
      getAvailability: jest.fn(async (): Promise<DeviceAuthAvailability> => 'available'),
      authenticateOwner: jest.fn(async (_reason: string) => true),
    },
    documentPicker: createFakeDocumentPicker(fileSystem),
    haptics: { playEffect: jest.fn() },
    imagePicker: createFakeImagePicker(fileSystem),
    links: createFakeLinks(initialUrl),
    locale: {
      getFirstWeekday: jest.fn(() => 1),
      getRegion: jest.fn(() => 'GB'),
      uses24HourClock: jest.fn(() => true),
    },
    location: { getCoordinates: jest.fn(async () => ({ lat: 52.520008, lon: 13.404954 })) },
    permissions: createFakePermissions(permissions),
    photoLibrary: {
      saveMedia: jest.fn(async (_file: SharedFile): Promise<SaveResult | 'denied'> => 'completed'),
    },
    pushGateway: createFakePushGateway(auth.getUserId),
    repositories: {
      ...journalServices.repositories,
      ...createFakeFriendRepositories({ server, friendServer, network, updateUser }),
      account: createFakeAccountRepository(clock, network),
      auth,
      email: createFakeEmailRepository(clock, network),
      globe: createFakeGlobeRepository(server, network),
      imports: createFakeImportRepository(server, { fileSystem, network }, () =>
        users.getUser(TEST_USER_ID),
      ),
      users,
    },
    screenAwake: { setKeepAwakeEnabled: jest.fn() },
    screenPrivacy: {
      setSwitcherCoverEnabled: jest.fn(),
      dismissShareSheet: jest.fn(),
      getUptimeMs: jest.fn(() => clock.now().getTime()),
    },
    screenReader: { focusView: jest.fn() },
    shareSheet: {
      shareText: jest.fn(async (_text: string): Promise<ShareResult> => 'completed'),
      shareFile: jest.fn(async (_file: SharedFile): Promise<ShareResult> => 'completed'),
      saveFile: jest.fn(async (_file: SharedFile): Promise<SaveResult> => 'completed'),
      removeTemporaryFiles: jest.fn(async () => {}),
    },
    splashScreen: { hide: jest.fn(async () => {}) },
    viewCapture: {
      captureView: jest.fn(async (_view: View) => fileSystem.createTemporaryFile('poster', 'png')),
    },
    widget: { publishSnapshot: jest.fn(async (_snapshot: WidgetSnapshot) => {}) },
    zipArchive: createFakeZipArchive(fileSystem),
  } satisfies Partial<Services>;

  return { ...services, camera: createFakeCamera(journalServices), friendServer, updateUser };
}
