import { commonStrings } from '@fernday/strings';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BottomBar } from '@/components/layout/BottomBar';
import { GlassButton } from '@/components/ui/GlassButton';
import { Overlay } from '@/components/ui/Overlay';

import { ZoomView } from './ZoomView';

interface MediaViewerProps {
  label: string;
  control: ReactNode;
  onClose(): void;
  children: ReactNode;
}

/** A full-screen, zoomable overlay for the uncropped media. */
export function MediaViewer({ label, control, onClose, children }: MediaViewerProps): ReactNode {
  return (
    <Overlay isOpen label={label} onClose={onClose}>
      <View className="flex-1 overflow-hidden bg-black">
        <ZoomView>{children}</ZoomView>
      </View>
      <BottomBar className="justify-between">
        <GlassButton icon={X} label={commonStrings.close} onPress={onClose} />
        {control}
      </BottomBar>
    </Overlay>
  );
}
