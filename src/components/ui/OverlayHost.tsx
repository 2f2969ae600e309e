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

import { DoubleTapGuard } from './DoubleTapGuard';

const OverlayIdsContext = createContext<Dispatch<SetStateAction<string[]>> | null>(null);

/** Renders overlays above `children`, which it hides from screen readers while one is open. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [openIds, setOpenIds] = useState<string[]>([]);
  const hasOpenOverlay = openIds.length > 0;
  const { setToastEdge } = useToast();
  // At the bottom edge a toast would cover the overlay's buttons.
  useEffect(() => setToastEdge(hasOpenOverlay ? 'top' : 'bottom'), [hasOpenOverlay, setToastEdge]);
  return (
    <OverlayIdsContext value={setOpenIds}>
      <PortalProvider>
        <View aria-hidden={hasOpenOverlay} collapsable={false} className="flex-1">
          {children}
        </View>
      </PortalProvider>
      <DoubleTapGuard contentKey={openIds.join()} />
    </OverlayIdsContext>
  );
}

export function useOverlayRegistration(overlayId: string, isOpen: boolean): void {
  const setOpenIds = useRequiredContext(OverlayIdsContext, 'OverlayIdsContext');
  useEffect(() => {
    if (isOpen) {
      setOpenIds(ids => [...ids, overlayId]);
      return () => setOpenIds(ids => ids.filter(id => id !== overlayId));
    }
  }, [isOpen, overlayId, setOpenIds]);
}
