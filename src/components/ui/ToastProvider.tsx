import { getErrorMessage } from '@fernday/strings';
import { type ReactNode, useEffect, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '@/hooks/app/useServices';
import { useIsAppVisible } from '@/hooks/device/useDeviceState';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useBottomBar } from '@/hooks/ui/useBottomBar';
import { useTimeout } from '@/hooks/ui/useTimeout';
import {
  type ToastAction,
  ToastContext,
  type ToastController,
  type ToastEdge,
  ToastInsetContext,
} from '@/hooks/ui/useToast';
import { SHADOWS } from '@/theme/fixedColors';

import { PASS_THROUGH_STYLE } from './passThroughStyle';
import { Spinner } from './Spinner';
import { SpringInView } from './SpringInView';
import { Text } from './Text';
import { ThemeScope } from './ThemeScope';
import { Touchable } from './Touchable';

const TOAST_DURATION_MS = 5_000;

interface Toast {
  message: string;
  action?: ToastAction;
  isProgress?: boolean;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  const [edge, setToastEdge] = useState<ToastEdge>('bottom');
  const [toastHeight, setToastHeight] = useState(0);
  const insets = useSafeAreaInsets();
  const { topOffset } = useBottomBar();
  const [controller] = useState<ToastController>(() => ({
    showToast: (message, action) => setToast({ message, action }),
    showErrorToast: error => setToast({ message: getErrorMessage(error) }),
    showProgressToast: message => setToast({ message, isProgress: true }),
    dismissToast: () => setToast(null),
    setToastEdge,
  }));

  // A toast that arrives in the background or under the lock waits until the user can see it. One
  // that they have seen would be outdated on their return.
  const { appState } = useServices();
  const isAppVisible = useIsAppVisible();
  useTimeout(
    isAppVisible && !toast?.isProgress && toast,
    TOAST_DURATION_MS,
    controller.dismissToast,
  );
  useEffect(
    () => appState.subscribeToStatus(status => status === 'background' && setToast(null)),
    [appState],
  );

  return (
    <ToastContext value={controller}>
      <ToastInsetContext value={toast && edge === 'top' ? toastHeight : 0}>
        {children}
      </ToastInsetContext>
      {/* Always mounted, because it does not detect a keyboard that opened before it mounted. */}
      <KeyboardAvoidingView
        testID="toast-layer"
        behavior="padding"
        style={[PASS_THROUGH_STYLE, StyleSheet.absoluteFill, styles.layer, styles[edge]]}
      >
        {toast && (
          <View
            onLayout={event => setToastHeight(event.nativeEvent.layout.height)}
            className="max-w-full pb-4 pt-2"
            style={[PASS_THROUGH_STYLE, { marginTop: insets.top, marginBottom: topOffset }]}
          >
            <ToastView key={toast.message} {...toast} onDismiss={controller.dismissToast} />
          </View>
        )}
      </KeyboardAvoidingView>
    </ToastContext>
  );
}

function ToastView({
  message,
  action,
  isProgress,
  onDismiss,
}: Toast & { onDismiss(): void }): ReactNode {
  useAnnouncement(message);
  return (
    <SpringInView initialScale={0.85} style={styles.toast}>
      <ThemeScope
        colorScheme="dark"
        className="min-h-12 flex-row items-center gap-4 rounded-card bg-raised px-5"
      >
        {isProgress && <Spinner />}
        <Text role="alert" variant="label" weight="medium" className="shrink py-3">
          {message}
        </Text>
        {action && (
          <Touchable
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
            className="min-h-11 min-w-11 justify-center"
          >
            <Text variant="label" weight="bold" tone="accent">
              {action.label}
            </Text>
          </Touchable>
        )}
      </ThemeScope>
    </SpringInView>
  );
}

const styles = StyleSheet.create({
  layer: { alignItems: 'center', paddingHorizontal: 20 },
  top: { justifyContent: 'flex-start' },
  bottom: { justifyContent: 'flex-end' },
  toast: { ...SHADOWS.floating, borderRadius: 22, maxWidth: '100%' },
});
