import { MINUTE_MS } from '@fernday/domain';
import { useEffect, useState } from 'react';

import type { PhoneController } from './phoneController';

/** Returns the phone's time, updated each minute and whenever the clock is moved. */
export function useClockTime({ clock, device }: PhoneController): Date {
  const [now, setNow] = useState(clock.now);

  useEffect(() => device.settings.subscribe(() => setNow(clock.now())), [clock, device]);

  useEffect(
    () => clock.setTimer(() => setNow(clock.now()), MINUTE_MS - (now.getTime() % MINUTE_MS)),
    [clock, now],
  );

  return now;
}
