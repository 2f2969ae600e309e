import { type ReactNode, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { App } from '@/app/App';

import { HomeScreen } from '../widget/HomeScreen';
import { NotificationBanner } from './NotificationBanner';
import type { PhoneController } from './phoneController';
import { SystemBars } from './SystemBars';
import { SystemDialogs } from './SystemDialogs';

/** A shorter phone has a plain status bar and no home bar. phone.css uses the same height. */
const MIN_FULL_SCREEN_HEIGHT_PX = 700;
const FULL_SCREEN_INSETS = { top: 59, right: 0, bottom: 34, left: 0 };
const COMPACT_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };

/** Fills the window with the app and draws the operating system's interface over it. */
export function PhoneScreen({ phone }: { phone: PhoneController }): ReactNode {
  const { foreground, isAppMounted, isSplashVisible, isSwitcherCoverEnabled, isSwitcherOpen } =
    useStore(phone.device.systemUi);
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const insets = height < MIN_FULL_SCREEN_HEIGHT_PX ? COMPACT_INSETS : FULL_SCREEN_INSETS;

  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>
        <div className="phone-layer" data-testid="app" data-covered={foreground === 'home-screen'}>
          {isAppMounted && <App services={phone.services} appProcess={phone.getProcess()} />}
        </div>
        {(isSplashVisible || (isSwitcherOpen && isSwitcherCoverEnabled)) && (
          <div className="phone-layer splash-screen" data-testid="splash-screen">
            <img src="/art/app-icon.svg" alt="" />
          </div>
        )}
        {foreground === 'home-screen' && (
          <div className="phone-layer">
            <HomeScreen phone={phone} />
          </div>
        )}
        <SystemBars phone={phone} />
        <SystemDialogs device={phone.device} />
        <NotificationBanner phone={phone} />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
