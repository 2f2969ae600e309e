import { getErrorMessage } from '@fernday/strings';
import { type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useBottomBar } from '@/hooks/ui/useBottomBar';
import { useTimeout } from '@/hooks/ui/useTimeout';
import { type ToastAction, ToastContext, type ToastController } from '@/hooks/ui/useToast';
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
  const [controller] = useState<ToastController>(() => ({
    showToast: (message, action) => setToast({ message, action }),
    showErrorToast: error => setToast({ message: getErrorMessage(error) }),
    showProgressToast: message => setToast({ message, isProgress: true }),
    dismissToast: () => setToast(null),
  }));

  useTimeout(toast?.isProgress ? null : toast, TOAST_DURATION_MS, controller.dismissToast);

  return (
    <ToastContext value={controller}>
      {children}
      {/* Always mounted, because it does not detect a keyboard that opened before it mounted. */}
      <KeyboardAvoidingView
        testID="toast-layer"
        behavior="padding"
        style={[PASS_THROUGH_STYLE, StyleSheet.absoluteFill, styles.layer]}
      >
        {toast && <ToastView key={toast.message} {...toast} onDismiss={controller.dismissToast} />}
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
  const { contentPadding } = useBottomBar();
  useAnnouncement(message);
  return (
    <SpringInView initialScale={0.85} style={[styles.toast, { marginBottom: contentPadding }]}>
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
  layer: { alignItems: 'center', justifyContent: 'flex-end', paddingHorizontal: 20 },
  toast: { ...SHADOWS.floating, borderRadius: 22, maxWidth: '100%' },
});
