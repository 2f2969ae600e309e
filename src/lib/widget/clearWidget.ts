import type { Services } from '@/platform/services';

import { EMPTY_SNAPSHOT } from './snapshotTiles';

/** Removes every photo from the widget. Never rejects, so it cannot block a sign-out. */
export function clearWidget({
  logger,
  widget,
}: Pick<Services, 'logger' | 'widget'>): Promise<void> {
  return widget
    .publishSnapshot(EMPTY_SNAPSHOT)
    .catch(error => logger.error('Cannot clear the widget', error));
}
