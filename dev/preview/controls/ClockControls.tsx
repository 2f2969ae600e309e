import { DAY_MS, HOUR_MS } from '@fernday/domain';
import { type ReactNode, useActionState } from 'react';
import { useStore } from 'zustand';

import { callDevAction } from '../../functions/callDevAction';
import type { PhoneController } from '../phone/phoneController';
import { useClockTime } from '../phone/useClockTime';
import { useUserId } from './useUserId';

interface ClockControlsProps {
  phone: PhoneController;
  portOffset: number;
}

export function ClockControls({ phone, portOffset }: ClockControlsProps): ReactNode {
  const { settings } = phone.device;
  const { clockOffsetMs, timeZone } = useStore(settings);
  const now = useClockTime(phone);
  const userId = useUserId(phone);

  const setClockOffset = (offsetMs: number): void => settings.setState({ clockOffsetMs: offsetMs });

  return (
    <section>
      <h2>Time</h2>
      <div className="option-row">
        Phone clock
        <small>
          {now.toLocaleString('en-GB', { timeZone, dateStyle: 'medium', timeStyle: 'short' })}
        </small>
      </div>
      <div className="button-row">
        <button onClick={() => setClockOffset(clockOffsetMs + HOUR_MS)}>+1 hour</button>
        <button onClick={() => setClockOffset(clockOffsetMs + DAY_MS)}>+1 day</button>
        <button disabled={clockOffsetMs === 0} onClick={() => setClockOffset(0)}>
          Reset
        </button>
      </div>
      {clockOffsetMs > 0 && (
        <small>The server keeps the real time, and refuses a moment for a day yet to come.</small>
      )}
      {userId && <SealTodayButton userId={userId} portOffset={portOffset} />}
    </section>
  );
}

function SealTodayButton(props: { userId: string; portOffset: number }): ReactNode {
  const { userId, portOffset } = props;
  const [errorMessage, sealToday, isSealing] = useActionState<string | null>(async () => {
    try {
      await callDevAction(portOffset, { action: 'sealToday', userId });
      return null;
    } catch (error) {
      return String(error);
    }
  }, null);

  return (
    <form action={sealToday}>
      <div className="button-row">
        <button disabled={isSealing}>{isSealing ? 'Sealing…' : 'Seal today'}</button>
      </div>
      {errorMessage && <small role="alert">{errorMessage}</small>}
    </form>
  );
}
