import type { ReactNode } from 'react';
import { View } from 'react-native';

interface AvatarGroupProps {
  left?: ReactNode;
  center: ReactNode;
  right: ReactNode;
}

/** A row of avatars in which `center` overlaps `left` and `right`. */
export function AvatarGroup({ left, center, right }: AvatarGroupProps): ReactNode {
  return (
    <View className="flex-row items-center">
      {left && <View className="-mr-4">{left}</View>}
      <View className="z-10 rounded-full bg-background p-1">{center}</View>
      <View className="-ml-4">{right}</View>
    </View>
  );
}
