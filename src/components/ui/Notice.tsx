import { noticeStrings } from '@fernday/strings';
import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { BadgeColor } from '@/theme/fixedColors';

import { Card } from './Card';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NoticeProps {
  icon: LucideIcon;
  iconColor: BadgeColor;
  title: string;
  body: string;
  /** Adds a close button. */
  onDismiss?(): void;
  /** Small buttons, or one `NoticeLink`. */
  children?: ReactNode;
}

/** A card that explains a state, with optional actions. */
export function Notice({
  icon,
  iconColor,
  title,
  body,
  onDismiss,
  children,
}: NoticeProps): ReactNode {
  return (
    <Card className="flex-row gap-3 p-3.5">
      <IconBadge icon={icon} color={iconColor} />
      <View className="flex-1 gap-0.5">
        <Text variant="label" className={clsx(onDismiss && 'pr-7')}>
          {title}
        </Text>
        <Text variant="caption" tone="muted">
          {body}
        </Text>
        {children && <View className="mt-2 flex-row flex-wrap gap-2">{children}</View>}
      </View>
      {onDismiss && (
        <Touchable
          aria-label={noticeStrings.dismiss}
          onPress={() => onDismiss()}
          className="absolute right-0.5 top-0.5 h-11 w-11 items-center justify-center"
        >
          <Icon icon={X} size={18} tone="muted" />
        </Touchable>
      )}
    </Card>
  );
}

/** The only action of a notice. Its touch target overlaps the padding, so it adds one line of text. */
export function NoticeLink({ label, onPress }: { label: string; onPress(): void }): ReactNode {
  return (
    <Touchable onPress={() => onPress()} className="-mb-3 -mt-4 min-h-11 grow py-3">
      <Text variant="label" tone="accent">
        {label}
      </Text>
    </Touchable>
  );
}
