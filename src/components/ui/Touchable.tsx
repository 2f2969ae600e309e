import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button that dims while pressed. Cheap enough for rows and grid cells. */
export function Touchable({ className, ...props }: TouchableProps): ReactNode {
  return <Pressable role="button" className={clsx('active:opacity-70', className)} {...props} />;
}
