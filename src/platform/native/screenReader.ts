import { AccessibilityInfo } from 'react-native';

import type { ScreenReader } from '@/platform/screenReader';

export const screenReader: ScreenReader = {
  focusView: view => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};
