import { getMomentId } from '@fernday/domain';
import { memoize } from 'es-toolkit';

import { PLATFORMS } from '../../scripts/reactNativeCli';
import { readBundle } from './hostScript';
import { runOnNode } from './runOnNode';
import { buildServerData, TODAY, USER_ID } from './sampleAccount';
import {
  expectMomentCount,
  FIRST_LAUNCH_SCENARIOS,
  LAUNCH,
  SCENARIOS,
  SIGN_IN_STEPS,
  TAKE_PHOTO,
} from './scenarios';

/** Several pages of a restore, and the whole of the previous year. */
const MOMENT_COUNT = 450;
const TODAY_DOCUMENT_PATH = `moments/${getMomentId(USER_ID, TODAY)}`;

const server = buildServerData(MOMENT_COUNT);

const getSignedInDevice = memoize(
  platform => runOnNode(platform, { server, steps: SIGN_IN_STEPS }).device,
);

describe.each(PLATFORMS)('the %s bundle', platform => {
  const restartApp = (steps, options = {}) =>
    runOnNode(platform, { server, device: getSignedInDevice(platform), steps, ...options });

  it('initializes every module', () => {
    const steps = [LAUNCH, { action: { kind: 'initializeModules' } }];

    expect(() => runOnNode(platform, { server, steps })).not.toThrow();
  });

  it('signs in, restores the journal, and shows it offline after a restart', () => {
    const steps = [LAUNCH, expectMomentCount(MOMENT_COUNT)];

    expect(() => restartApp(steps, { isOnline: false })).not.toThrow();
  });

  it('leads a new account to its profile setup', () => {
    const steps = FIRST_LAUNCH_SCENARIOS.newAccount;

    expect(() => runOnNode(platform, { server, steps })).not.toThrow();
  });

  it('uploads an offline capture in a background launch', () => {
    const { device } = restartApp([LAUNCH, TAKE_PHOTO], { isOnline: false });

    const result = restartApp([{ action: { kind: 'launchInBackground' } }], { device });

    expect(result.writtenDocumentPaths).toContain(TODAY_DOCUMENT_PATH);
    expect(result.isBackgroundRunComplete).toBe(true);
  });

  it.each(Object.keys(SCENARIOS))('completes the scenario "%s"', name => {
    expect(() => restartApp(SCENARIOS[name])).not.toThrow();
  });
});

it.each([
  ['toSorted', '.sort(', '.toSorted('],
  ['TextDecoder', '=JSON.stringify(', '=new TextDecoder()&&JSON.stringify('],
])('fails when shipped code uses %s', (builtInName, originalCode, faultyCode) => {
  const faultyBundle = readBundle('android').replaceAll(originalCode, faultyCode);

  expect(() => runOnNode('android', { server, steps: SIGN_IN_STEPS }, faultyBundle)).toThrow(
    new RegExp(`${builtInName} is not`),
  );
});
