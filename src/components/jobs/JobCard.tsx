import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';

import { RecentMomentsArt } from './RecentMomentsArt';

const CONTENT_CLASS = 'items-center px-5 pb-5';
const BADGE_CLASS = '-mt-7 h-14 w-14 items-center justify-center rounded-full border-4 border-card';

interface JobCardProps {
  icon: LucideIcon;
  title: string;
  body: string;
  isError?: boolean;
  children?: ReactNode;
}

/** Shows the state of an export or import, and announces each change of it to a screen reader. */
export function JobCard({ icon, title, body, isError, children }: JobCardProps): ReactNode {
  useAnnouncement(title);
  return (
    <Card>
      <RecentMomentsArt />
      <View className={CONTENT_CLASS}>
        <View className={clsx(BADGE_CLASS, isError ? 'bg-destructive' : 'bg-primary')}>
          <Icon icon={icon} size={22} tone={isError ? 'onDestructive' : 'onPrimary'} />
        </View>
        <Text role="heading" variant="heading" className="mt-2 text-center">
          {title}
        </Text>
        <Text tone="muted" className="mt-1 text-center">
          {body}
        </Text>
        {children}
      </View>
    </Card>
  );
}

export function JobCardSkeleton(): ReactNode {
  return (
    <Card>
      <RecentMomentsArt />
      <View className={CONTENT_CLASS}>
        <View className={clsx(BADGE_CLASS, 'bg-muted')} />
        <Skeleton className="items-center gap-2 pb-1 pt-3">
          <View className="mb-[3px] h-5 w-48 rounded-full bg-muted" />
          <View className="h-3.5 w-60 rounded-full bg-muted" />
          <View className="h-3.5 w-40 rounded-full bg-muted" />
        </Skeleton>
      </View>
    </Card>
  );
}
