import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { PermissionSettings } from '../phone/PermissionSettings';
import { PHONE_READY_EVENT, type PhoneController } from '../phone/phoneController';
import { PHONE_SIZES, type PhoneSize } from '../phone/phoneSizes';
import type { PreviewConfig } from '../previewConfig';
import { AccountControls } from './AccountControls';
import { ClockControls } from './ClockControls';
import { DeviceControls } from './DeviceControls';
import { OptionRow } from './OptionRow';

/** The bezel and the page margin above and below the screen. */
const FRAME_MARGIN_PX = 64;

/** An iframe's `color-scheme` sets `prefers-color-scheme` for the document inside it. */
const COLOR_SCHEMES: [string, string][] = [
  ['light dark', 'Auto'],
  ['light', 'Light'],
  ['dark', 'Dark'],
];

const SIZE_OPTIONS: [PhoneSize, string][] = [
  ['regular', 'Regular'],
  ['small', 'Small'],
];

/** Shows the phone in a frame, with the controls beside it. */
export function PreviewPage({ config }: { config: PreviewConfig }): ReactNode {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const [phone, setPhone] = useState<PhoneController>();
  const [colorScheme, setColorScheme] = useState('light dark');
  const [size, setSize] = useState<PhoneSize>('regular');
  const windowHeight = useWindowDimensions().height;
  const scale = Math.min(1, windowHeight / (PHONE_SIZES[size].height + FRAME_MARGIN_PX));

  useEffect(() => {
    const handlePhoneReady = (): void => setPhone(iframeRef.current?.contentWindow?.phone);
    window.addEventListener(PHONE_READY_EVENT, handlePhoneReady);
    return () => window.removeEventListener(PHONE_READY_EVENT, handlePhoneReady);
  }, []);

  return (
    <main className="preview-page">
      <aside>
        <header>
          <img src="/art/app-icon.svg" alt="" />
          <h1>Fernday</h1>
          <p>One photo or short video a day, sealed at midnight.</p>
        </header>
        {phone && <AccountControls phone={phone} config={config} />}
      </aside>

      <div className="phone-stage">
        <div
          className="phone-frame"
          data-size={size}
          style={{ transform: `translate(-50%, -50%) scale(${scale})` }}
        >
          <iframe
            ref={iframeRef}
            title="Phone"
            src={`/${location.search}`}
            style={{ ...PHONE_SIZES[size], colorScheme }}
          />
        </div>
      </div>

      {phone && (
        <aside>
          <section>
            <h2>Phone</h2>
            <OptionRow
              label="Appearance"
              options={COLOR_SCHEMES}
              value={colorScheme}
              onChange={setColorScheme}
            />
            <OptionRow label="Size" options={SIZE_OPTIONS} value={size} onChange={setSize} />
            <DeviceControls
              phone={phone}
              onRestart={() => iframeRef.current?.contentWindow?.location.replace('/')}
            />
          </section>
          <section>
            <h2>Permissions</h2>
            <PermissionSettings device={phone.device} />
          </section>
          <ClockControls phone={phone} portOffset={config.portOffset} />
        </aside>
      )}
    </main>
  );
}
