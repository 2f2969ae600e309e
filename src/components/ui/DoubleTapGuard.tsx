import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useTimeout } from '@/hooks/ui/useTimeout';

/** Android's `ViewConfiguration.getDoubleTapTimeout`. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Covers its parent briefly after each change of `contentKey`, so that the second tap of a double tap
 * cannot press a control that the first tap moved under it. Render it as the last child.
 */
export function DoubleTapGuard({ contentKey }: { contentKey: string | number }): ReactNode {
  const [settledKey, setSettledKey] = useState(contentKey);
  const isActive = contentKey !== settledKey;
  // The trigger includes `contentKey`, so that each further change restarts the timeout.
  useTimeout(isActive && `key:${contentKey}`, DOUBLE_TAP_TIMEOUT_MS, () =>
    setSettledKey(contentKey),
  );
  return (
    isActive && <View testID="double-tap-guard" collapsable={false} className="absolute inset-0" />
  );
}
