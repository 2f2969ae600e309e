import { getLocalTime } from '@fernday/domain';
import Plane from 'lucide-react-native/icons/plane';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { PhoneController } from './phoneController';
import { useBackdropScheme } from './useBackdropScheme';
import { useClockTime } from './useClockTime';

export function SystemBars({ phone }: { phone: PhoneController }): ReactNode {
  const colorScheme = useBackdropScheme();
  return (
    <div className="system-bars" style={{ colorScheme }}>
      <StatusBar phone={phone} />
      <div className="home-bar" title="Home screen" onClick={phone.showHomeScreen} />
    </div>
  );
}

function StatusBar({ phone }: { phone: PhoneController }): ReactNode {
  const { isAirplaneModeEnabled, timeZone } = useStore(phone.device.settings);
  const now = useClockTime(phone);

  return (
    <div className="status-bar" aria-hidden>
      {/* Generated content keeps the time out of text queries in end-to-end tests. */}
      <span className="status-bar-time" data-time={getLocalTime(now, timeZone)} />
      <span className="status-bar-island" />
      <span className="status-bar-icons">
        {isAirplaneModeEnabled ? <Plane size={16} fill="currentColor" /> : <ConnectionIcons />}
        <svg width="27" height="13" fill="currentColor">
          <rect x=".5" y=".5" width="23" height="12" rx="3.8" fill="none" stroke="#8889" />
          <rect x="2" y="2" width="20" height="9" rx="2.5" />
          <path d="M25 4.5v4a2.2 2.2 0 0 0 0-4z" fill="#8889" />
        </svg>
      </span>
    </div>
  );
}

function ConnectionIcons(): ReactNode {
  return (
    <svg width="43" height="13" fill="none" stroke="currentColor" strokeLinecap="round">
      <path d="M2 11V9m5 2V7m5 4V4.5M17 11V2" strokeWidth="3" />
      <path d="M27 4.5a10 10 0 0 1 14 0M30 8a5.7 5.7 0 0 1 8 0" strokeWidth="2.2" />
      <path d="M34 11h0" strokeWidth="3.4" />
    </svg>
  );
}
