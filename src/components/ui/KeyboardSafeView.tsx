import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';

/**
 * Fills its parent and shrinks above the keyboard. Android needs the padding too, because an
 * edge-to-edge window is not resized. The inner view is the origin for absolute children.
 */
export function KeyboardSafeView({ children }: { children: ReactNode }): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1">
      <View className="flex-1">{children}</View>
    </KeyboardAvoidingView>
  );
}
