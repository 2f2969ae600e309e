import { Portal } from '@gorhom/portal';
import { NavigationContext } from '@react-navigation/native';
import { clsx } from 'clsx';
import { type ReactNode, useContext, useEffect, useId } from 'react';
import { Keyboard } from 'react-native';

import { useBackButton } from '@/hooks/ui/useBackButton';
import { useTheme } from '@/hooks/ui/useTheme';
import { useToast } from '@/hooks/ui/useToast';

import { useOverlayRegistration } from './OverlayHost';
import { ThemeScope } from './ThemeScope';

interface OverlayProps {
  /** False while the overlay animates out; it then ignores touches and screen readers. */
  isOpen: boolean;
  label: string;
  onClose(): void;
  children: ReactNode;
}

/** A modal layer above every screen. The back button and leaving the screen close it. */
export function Overlay({ isOpen, label, onClose, children }: OverlayProps): ReactNode {
  const { colorScheme } = useTheme();
  const navigation = useContext(NavigationContext);
  const { dismissToast } = useToast();
  const overlayId = useId();
  useBackButton(isOpen, onClose);
  useOverlayRegistration(overlayId, isOpen);
  // An earlier toast would read as a message about the overlay.
  useEffect(() => dismissToast(), [dismissToast]);
  useEffect(
    () => (isOpen ? navigation?.addListener('blur', () => onClose()) : undefined),
    [isOpen, navigation, onClose],
  );

  // The keyboard of a field on the screen below would cover the overlay.
  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
    }
  }, [isOpen]);

  // A portal renders at its host, so the screen's contexts are provided again. The host lists
  // its portals without keys, so without one an overlay would inherit the state of a closing one.
  return (
    <Portal>
      <NavigationContext key={overlayId} value={navigation}>
        <ThemeScope
          colorScheme={colorScheme}
          role="dialog"
          aria-label={label}
          aria-modal={isOpen}
          accessibilityViewIsModal={isOpen}
          aria-hidden={!isOpen}
          onAccessibilityEscape={onClose}
          className={clsx('absolute inset-0', !isOpen && 'pointer-events-none')}
        >
          {children}
        </ThemeScope>
      </NavigationContext>
    </Portal>
  );
}
