import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { PermissionName, PermissionStatus } from '@/platform/permissions';

import { OptionRow } from '../controls/OptionRow';
import { changePermission, type Device } from './device';

const PERMISSIONS: [PermissionName, string][] = [
  ['camera', 'Camera'],
  ['microphone', 'Microphone'],
  ['location', 'Location'],
  ['notifications', 'Notifications'],
];

const STATUSES: [PermissionStatus, string][] = [
  ['undetermined', 'Ask'],
  ['granted', 'Allow'],
  ['denied', 'Deny'],
];

export function PermissionSettings({ device }: { device: Device }): ReactNode {
  const permissions = useStore(device.settings, state => state.permissions);

  return PERMISSIONS.map(([name, label]) => (
    <OptionRow
      key={name}
      label={label}
      options={STATUSES}
      value={permissions[name]}
      onChange={status => changePermission(device, name, status)}
    />
  ));
}
