import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PASS_THROUGH_STYLE } from '@/components/ui/passThroughStyle';
import { useBottomBar } from '@/hooks/ui/useBottomBar';

/** A row of controls that floats above the bottom edge, within thumb reach. */
export function BottomBar({
  className,
  children,
}: {
  className?: string;
  children: ReactNode;
}): ReactNode {
  const { bottomOffset } = useBottomBar();
  return (
    <View
      className={clsx(
        'absolute inset-x-3 flex-row items-center gap-2.5 min-[360px]:inset-x-5',
        className,
      )}
      style={[PASS_THROUGH_STYLE, { bottom: bottomOffset }]}
    >
      {children}
    </View>
  );
}
