import type { PermissionStatus as SystemStatus } from 'react-native-permissions';

import { createFakeStorage } from '@/testing/fakeStorage';

import { createPermissions } from './createPermissions';

function createTestPermissions(checkedStatus: SystemStatus, answer: SystemStatus = 'denied') {
  const system = {
    checkPermission: async () => checkedStatus,
    requestPermission: async () => answer,
    openSystemSettings: async () => {},
  };
  return createPermissions(system, createFakeStorage());
}

it.each([
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
  ['granted', 'granted'],
] as const)(
  'reports the system status %s as %s before any request',
  async (systemStatus, expected) => {
    expect(await createTestPermissions(systemStatus).getStatus('camera')).toBe(expected);
  },
);

it('reports a refusal as dismissed while the system will prompt again', async () => {
  const permissions = createTestPermissions('denied', 'denied');

  await permissions.requestPermission('camera');

  expect(await permissions.getStatus('camera')).toBe('dismissed');
});

it('remembers a permanent refusal, which a check does not report', async () => {
  const permissions = createTestPermissions('denied', 'blocked');

  await permissions.requestPermission('camera');

  expect(await permissions.getStatus('camera')).toBe('denied');
  expect(await permissions.getStatus('location')).toBe('undetermined');
});

it('reports a grant in system settings after a refusal', async () => {
  const permissions = createTestPermissions('granted', 'denied');

  await permissions.requestPermission('camera');

  expect(await permissions.getStatus('camera')).toBe('granted');
});

it('can ask again after a one-time grant has expired', async () => {
  const permissions = createTestPermissions('denied', 'granted');

  await permissions.requestPermission('location');

  expect(await permissions.getStatus('location')).toBe('undetermined');
});
