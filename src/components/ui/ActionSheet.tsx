import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SheetAction {
  label: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onPress(): void;
}

interface ActionSheetProps {
  isOpen: boolean;
  title: string;
  actions: readonly SheetAction[];
  onClose(): void;
}

/** A menu. Choosing an action closes the sheet first. */
export function ActionSheet({ isOpen, title, actions, onClose }: ActionSheetProps): ReactNode {
  function runAction(action: SheetAction): void {
    onClose();
    action.onPress();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <View className="-mt-1">
        {actions.map(action => {
          const tone = action.isDestructive ? 'destructive' : 'default';
          return (
            <Touchable
              key={action.label}
              onPress={() => runAction(action)}
              className="min-h-14 flex-row items-center gap-3.5"
            >
              <View className="h-10 w-10 items-center justify-center rounded-full bg-secondary">
                <Icon icon={action.icon} size={19} tone={tone} />
              </View>
              <Text weight="medium" tone={tone} className="flex-1">
                {action.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}
