import type { Logger } from '@/platform/logger';

import { createFakeAppState } from './fakeAppState';
import { createFakeClock, type FakeClock } from './fakeClock';
import { createFakeFileSystem } from './fakeFileSystem';
import { createFakeMediaProcessor } from './fakeMediaProcessor';
import { createFakeFileTransfer, createFakeMediaStore } from './fakeMediaStore';
import { createFakeMomentRepository } from './fakeMomentRepository';
import { createFakeNetwork } from './fakeNetwork';
import { createFakeNotifications } from './fakeNotifications';
import { createFakeServer, type FakeServer } from './fakeServer';
import { createFakeStorage } from './fakeStorage';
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
  const logger: Logger = { warn: () => {}, error: () => {} };

  return {
    server,
    appState: createFakeAppState(),
    clock,
    fileSystem,
    fileTransfer: createFakeFileTransfer(server, { fileSystem, network }),
    logger,
    mediaProcessor: createFakeMediaProcessor(fileSystem),
    network,
    notifications: createFakeNotifications(),
    storage: createFakeStorage(),
    repositories: {
      media: createFakeMediaStore(server, { fileSystem, network }),
      moments: createFakeMomentRepository(server, network),
    },
  };
}
