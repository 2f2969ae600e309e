import type { ComponentProps, ReactNode } from 'react';

import { useServices } from '@/hooks/app/useServices';

import { Touchable } from './Touchable';

/** A `Touchable` that plays the selection haptic on each press, for an option, a switch or a tab. */
export function SelectionTouchable({
  onPress,
  ...props
}: Omit<ComponentProps<typeof Touchable>, 'onPress'> & { onPress(): void }): ReactNode {
  const { haptics } = useServices();
  return (
    <Touchable
      {...props}
      onPress={() => {
        haptics.playEffect('selection');
        onPress();
      }}
    />
  );
}
