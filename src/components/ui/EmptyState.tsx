import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface EmptyStateProps {
  art: ReactNode;
  title: string;
  body: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** Centres itself in the free space of a column. */
export function EmptyState({ art, title, body, children }: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center px-8 py-6">
      {art}
      <Text role="heading" variant="heading" className="mt-6 text-center">
        {title}
      </Text>
      <Text tone="muted" className="mt-2 text-center">
        {body}
      </Text>
      <View className="mt-6 gap-2.5 self-stretch">{children}</View>
    </View>
  );
}
