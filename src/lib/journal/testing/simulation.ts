import { getLocalDate, getSealTime, MINUTE_MS, type Moment, SECOND_MS } from '@fernday/domain';

import { createFakeClock } from '@/testing/fakeClock';
import { createFakeServer, type FakeServer } from '@/testing/fakeServer';
import { TEST_TIME } from '@/testing/momentFactory';

import { type AccountSnapshot, takeSnapshotAndSwitchAccount } from './accountSnapshot';
import { createScheduler } from './scheduler';
import { type AudienceReport, startSimulatedPhone } from './simulatedPhone';
import { type CaptureLog, createSimulatedUser } from './simulatedUser';
import type { SimulationAction, SimulationEvent } from './simulationActions';

export interface SimulationResult {
  server: FakeServer;
  captures: CaptureLog;
  serverWrites: { time: Date; before?: Moment; after?: Moment }[];
  /** Of both phones, after every event. */
  audienceReports: AudienceReport[];
  snapshots: AccountSnapshot[];
  /** One for each phone and account, taken after the last write to the server. */
  finalSnapshots: AccountSnapshot[];
}

/** Runs `events` on two phones, then ends every fault and lets both accounts finish syncing. */
export async function runSimulation(
  events: SimulationEvent[],
  randomNumbers: Iterator<number>,
): Promise<SimulationResult> {
  const scheduler = createScheduler(randomNumbers);
  const serverClock = createFakeClock(TEST_TIME, 'UTC');
  const server = createFakeServer(serverClock);
  const serverWrites = recordServerWrites(server);
  const captures: CaptureLog = new Map();
  const phones = [
    await startSimulatedPhone(server, scheduler),
    await startSimulatedPhone(server, scheduler),
  ];
  const users = phones.map(phone => createSimulatedUser(phone, scheduler, captures));

  function advanceTime(durationMs: number): void {
    const clocks = [serverClock, ...phones.map(phone => phone.services.clock)];
    clocks.forEach(clock => clock.advanceTime(durationMs));
  }

  async function runAction(phoneIndex: number, action: SimulationAction): Promise<void> {
    const phone = phones[phoneIndex]!;
    const user = users[phoneIndex]!;
    const { clock, network } = phone.services;
    switch (action.kind) {
      case 'capture':
        return user.saveCapture(action.mediaType, action.visibility);
      case 'edit':
        return user.updateDetails(action.dayOffset, action.details);
      case 'delete':
        return user.deleteToday();
      case 'discard':
        return user.discardChanges();
      case 'choose-alternative':
        return user.chooseAlternative();
      case 'leave-app':
        return phone.leaveApp();
      case 'run-background-task':
        return user.runBackgroundTask(action.isColdStart);
      case 'kill':
        return user.killApp();
      case 'toggle-network':
        return network.setOnline(!network.isOnline());
      case 'drop-response':
        return phone.dropResponse(action.requestCount);
      case 'switch-account':
        return phone.switchAccount();
      case 'travel':
        return clock.setTimeZone(action.timeZone);
      case 'run-seal-job':
        return server.sealDueMoments();
      case 'wait':
        return advanceTime(action.durationMs);
      case 'midnight': {
        const today = getLocalDate(clock.now(), clock.getTimeZone());
        return advanceTime(
          getSealTime(today, clock.getTimeZone()).getTime() - clock.now().getTime(),
        );
      }
    }
  }

  async function finishSyncing(): Promise<void> {
    for (const phone of phones) {
      phone.stopDroppingResponses();
      phone.openApp();
      phone.services.network.setOnline(true);
    }
    // Two phones that write the same document make each other back off.
    for (let round = 0; round < 4; round += 1) {
      advanceTime(5 * MINUTE_MS);
      await scheduler.runUntilIdle();
    }
  }

  const audienceReports: AudienceReport[] = [];
  for (const { phoneIndex, action, stepCount } of events) {
    advanceTime(SECOND_MS);
    await runAction(phoneIndex, action);
    await scheduler.runSteps(stepCount);
    audienceReports.push(...phones.flatMap(phone => phone.listAudienceReports()));
  }

  // Two rounds sync both accounts on both phones, and two more inspect their final state.
  const snapshots: AccountSnapshot[] = [];
  for (let round = 0; round < 4; round += 1) {
    for (const phone of phones) {
      await finishSyncing();
      snapshots.push(await takeSnapshotAndSwitchAccount(phone, scheduler));
    }
  }
  return {
    server,
    captures,
    serverWrites,
    audienceReports,
    snapshots,
    finalSnapshots: snapshots.slice(-4),
  };
}

function recordServerWrites(server: FakeServer): SimulationResult['serverWrites'] {
  const writes: SimulationResult['serverWrites'] = [];
  const lastVersions = new Map<string, Moment | undefined>();
  server.subscribe(momentId => {
    const after = server.moments.get(momentId);
    writes.push({ time: server.clock.now(), before: lastVersions.get(momentId), after });
    lastVersions.set(momentId, after);
  });
  return writes;
}
