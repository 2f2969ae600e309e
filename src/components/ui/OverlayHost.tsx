import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  useEffect,
  useState,
} from 'react';
import { View } from 'react-native';

import { useRequiredContext } from '@/hooks/app/useRequiredContext';
import { useToast } from '@/hooks/ui/useToast';

const OverlayCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Renders overlays above `children`, which it hides from screen readers while one is open. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [openCount, setOpenCount] = useState(0);
  const { setToastEdge } = useToast();
  // At the bottom edge a toast would cover the overlay's buttons.
  useEffect(() => setToastEdge(openCount > 0 ? 'top' : 'bottom'), [openCount, setToastEdge]);
  return (
    <OverlayCountContext value={setOpenCount}>
      <PortalProvider>
        <View aria-hidden={openCount > 0} collapsable={false} className="flex-1">
          {children}
        </View>
      </PortalProvider>
    </OverlayCountContext>
  );
}

export function useOverlayRegistration(isOpen: boolean): void {
  const setOpenCount = useRequiredContext(OverlayCountContext, 'OverlayCountContext');
  useEffect(() => {
    if (isOpen) {
      setOpenCount(count => count + 1);
      return () => setOpenCount(count => count - 1);
    }
  }, [isOpen, setOpenCount]);
}
