import type { Logger } from '@/platform/logger';

import { createSuspendableClock } from '../../dev/suspension';
import { createFakeAppState } from './fakeAppState';
import { createFakeBackgroundScheduler } from './fakeBackgroundScheduler';
import { createFakeClock, type FakeClock } from './fakeClock';
import { createFakeFileSystem } from './fakeFileSystem';
import { createFakeImportRepository } from './fakeImportRepository';
import { createFakeMediaProcessor } from './fakeMediaProcessor';
import { createFakeFileTransfer, createFakeMediaStore } from './fakeMediaStore';
import { createFakeMomentRepository } from './fakeMomentRepository';
import { createConnection, createFakeNetwork } from './fakeNetwork';
import { createFakeNotifications } from './fakeNotifications';
import { createFakeServer, type FakeServer } from './fakeServer';
import { createFakeStorage } from './fakeStorage';
import { buildUser } from './fakeUserRepository';
import { TEST_TIME, TEST_TIME_ZONE } from './momentFactory';

export type FakeJournalServices = ReturnType<typeof createFakeJournalServices>;

/** Creates the services of one phone, in memory. A second phone takes the first one's `server`. */
export function createFakeJournalServices(
  options: { clock?: FakeClock; server?: FakeServer } = {},
) {
  const { clock = createFakeClock(TEST_TIME, TEST_TIME_ZONE) } = options;
  const { server = createFakeServer(clock) } = options;
  const fileSystem = createFakeFileSystem();
  const network = createFakeNetwork();
  const appState = createFakeAppState();
  const backgroundScheduler = createFakeBackgroundScheduler(appState, network);
  const connection = createConnection(network, backgroundScheduler);
  const logger: Logger = { warn: () => {}, error: () => {} };

  return {
    server,
    appState,
    backgroundScheduler,
    clock: createSuspendableClock(clock, backgroundScheduler),
    connection,
    fileSystem,
    fileTransfer: createFakeFileTransfer(server, { fileSystem, network: connection }),
    logger,
    mediaProcessor: createFakeMediaProcessor(fileSystem),
    network,
    notifications: createFakeNotifications(),
    storage: createFakeStorage(),
    repositories: {
      imports: createFakeImportRepository(server, { fileSystem, network: connection }, buildUser),
      media: createFakeMediaStore(server, { fileSystem, network: connection }),
      moments: createFakeMomentRepository(server, connection),
    },
  };
}
