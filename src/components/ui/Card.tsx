import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

export function Card({ className, ...props }: ViewProps): ReactNode {
  return (
    <View
      className={clsx('overflow-hidden rounded-card border border-border bg-card', className)}
      {...props}
    />
  );
}
