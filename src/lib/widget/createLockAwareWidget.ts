import type { AppLock } from '@/lib/lock/appLock';
import type { Services } from '@/lib/services';
import type { HomeScreenWidget, WidgetSnapshot } from '@/platform/widget';

import { EMPTY_SNAPSHOT } from './snapshotTiles';

const LOCKED_SNAPSHOT: WidgetSnapshot = { ...EMPTY_SNAPSHOT, isLocked: true };

/** Wraps `widget` so that no photo reaches it while the settings of `appLock` forbid photos. */
export function createLockAwareWidget(
  { logger, widget }: Pick<Services, 'logger' | 'widget'>,
  appLock: AppLock,
): HomeScreenWidget {
  let latestSnapshot = EMPTY_SNAPSHOT;

  async function publishSnapshot(snapshot: WidgetSnapshot): Promise<void> {
    latestSnapshot = snapshot;
    await appLock.waitUntilLoaded();
    const { isEnabled, allowsWidgetPhotos } = appLock.store.getState().settings;
    await widget.publishSnapshot(isEnabled && !allowsWidgetPhotos ? LOCKED_SNAPSHOT : snapshot);
  }

  appLock.store.subscribe(({ settings }, previousState) => {
    if (previousState.status !== 'loading' && settings !== previousState.settings) {
      publishSnapshot(latestSnapshot).catch(error =>
        logger.warn('Cannot apply the lock settings to the widget', error),
      );
    }
  });

  return { publishSnapshot };
}
