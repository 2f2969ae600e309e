import { useEffect, useState } from 'react';

import type { PhoneController } from '../phone/phoneController';

/** Returns the id of the user who is signed in on `phone`, or null. */
export function useUserId(phone: PhoneController): string | null {
  const [userId, setUserId] = useState<string | null>(null);
  useEffect(() => phone.services.repositories.auth.subscribeToUserId(setUserId), [phone]);
  return userId;
}
