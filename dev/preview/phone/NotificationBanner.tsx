import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import type { PhoneController } from './phoneController';

const BANNER_DURATION_MS = 6_000;

export function NotificationBanner({ phone }: { phone: PhoneController }): ReactNode {
  const { systemUi } = phone.device;
  const banner = useStore(systemUi, state => state.banner);

  useEffect(() => {
    const timeoutId = setTimeout(() => systemUi.setState({ banner: null }), BANNER_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [banner, systemUi]);

  return (
    banner && (
      <button
        key={banner.id}
        className="notification-banner"
        data-testid="notification-banner"
        onClick={() => phone.openNotification(banner)}
      >
        <img src="/art/app-icon.svg" alt="" />
        <span>
          <strong>{banner.title}</strong>
          {banner.body}
        </span>
      </button>
    )
  );
}
