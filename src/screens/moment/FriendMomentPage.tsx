import { type Moment, parseMomentId } from '@fernday/domain';
import {
  commonStrings,
  formatFullDate,
  friendMomentStrings,
  getDisplayName,
  momentStrings,
  storyStrings,
} from '@fernday/strings';
import { useNavigation } from '@react-navigation/native';
import { clamp } from 'es-toolkit/math/clamp';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { StatusCapsules } from '@/components/moment/StatusCapsules';
import { Avatar } from '@/components/profile/Avatar';
import { ErrorState } from '@/components/ui/ErrorState';
import { Skeleton } from '@/components/ui/Skeleton';
import { Touchable } from '@/components/ui/Touchable';
import { UnreachableState } from '@/components/ui/UnreachableState';
import { useIsSealed, useTimeZone, useToday } from '@/hooks/device/useClock';
import { useIsOnline } from '@/hooks/device/useDeviceState';
import { useFriendMoment, useMarkAsSeen } from '@/hooks/friends/useFriendMoments';
import { type Relationship, useRelationship } from '@/hooks/friends/useFriends';
import { useProfile } from '@/hooks/friends/useProfile';
import { useCaptureTime } from '@/hooks/moment/useCaptureTime';
import { useBottomBar } from '@/hooks/ui/useBottomBar';

import { FriendAudienceChip } from './AudienceChips';
import { MomentFrame } from './MomentFrame';
import { MomentHeading } from './MomentHeading';
import { MomentUnavailable } from './MomentPlaceholders';
import { MomentSummary } from './MomentSummary';

const FRAME_ASPECT_RATIO = 3 / 4;
const MIN_FRAME_WIDTH = 240;
/** The height of the heading and of a note's first line. */
const TEXT_HEIGHT = 104;

const UNAVAILABLE_BODIES: Partial<Record<Relationship, string>> = {
  friend: momentStrings.detail.unavailableBody,
  blocked: friendMomentStrings.blockedBody,
};

/** Returns the largest whole frame that leaves the note above the bottom bar. */
function useFrameSize(): { width: number; height: number } {
  const frame = useSafeAreaFrame();
  const freeHeight =
    frame.height - useSafeAreaInsets().top - useBottomBar().contentPadding - TEXT_HEIGHT;
  const width = clamp(freeHeight * FRAME_ASPECT_RATIO, MIN_FRAME_WIDTH, frame.width);
  return { width, height: width / FRAME_ASPECT_RATIO };
}

interface FriendMomentPageProps {
  momentId: string;
  /** False for a page that slides in or out. It has no listener, and does not count as seen. */
  isCurrent: boolean;
}

export function FriendMomentPage({ momentId, isCurrent }: FriendMomentPageProps): ReactNode {
  const state = useFriendMoment(momentId, isCurrent);
  const relationship = useRelationship(parseMomentId(momentId).ownerId);
  const isOnline = useIsOnline();
  if (state.status === 'ready') {
    return <LoadedPage moment={state.moment} isCurrent={isCurrent} />;
  }
  return (
    <ScreenScrollView>
      {state.status === 'loading' && <PageSkeleton />}
      {state.status === 'unavailable' && (
        <MomentUnavailable
          body={UNAVAILABLE_BODIES[relationship] ?? friendMomentStrings.notFriendsBody}
        />
      )}
      {state.status === 'failed' && isOnline && (
        <ErrorState error={state.error} onRetry={state.restartListener} />
      )}
      {state.status === 'failed' && !isOnline && (
        <UnreachableState title={commonStrings.offline} body={momentStrings.detail.offlineBody} />
      )}
    </ScreenScrollView>
  );
}

function LoadedPage({ moment, isCurrent }: { moment: Moment; isCurrent: boolean }): ReactNode {
  const { contentPadding } = useBottomBar();
  const frameSize = useFrameSize();
  const isSealed = useIsSealed(moment);
  useMarkAsSeen(isCurrent ? moment : undefined);
  return (
    <ScrollView bounces={false} showsVerticalScrollIndicator={false}>
      <View className="px-4 py-2">
        <OwnerHeading moment={moment} />
      </View>
      <MomentFrame
        moment={moment}
        isCurrent={isCurrent}
        status={isSealed && <StatusCapsules moment={moment} />}
        className="self-center rounded-media pt-3"
        style={frameSize}
      />
      <View className="gap-3 px-5 pt-4" style={{ paddingBottom: contentPadding }}>
        <MomentSummary moment={moment} audienceChip={<FriendAudienceChip moment={moment} />} />
      </View>
    </ScrollView>
  );
}

function OwnerHeading({ moment }: { moment: Moment }): ReactNode {
  const navigation = useNavigation();
  const profile = useProfile(moment.ownerId);
  const name = getDisplayName(profile);
  const today = useToday();
  const day = useIsSealed(moment) ? formatFullDate(moment.localDate, today) : storyStrings.today;
  const ownerTime = useCaptureTime(moment);
  const viewerTime = useCaptureTime({ capturedAt: moment.capturedAt, timeZone: useTimeZone() });
  return (
    <MomentHeading
      title={name}
      subtitle={friendMomentStrings.formatCaptureTime(
        day,
        ownerTime,
        ownerTime === viewerTime ? null : name,
      )}
      mood={moment.mood}
      isCompact
      leading={
        <Touchable
          aria-label={momentStrings.detail.formatOpenStoryLabel(name)}
          onPress={() => navigation.navigate('FriendStory', { userId: moment.ownerId })}
          className="-mx-0.5 p-0.5"
        >
          <Avatar profile={profile} size={40} />
        </Touchable>
      }
    />
  );
}

function PageSkeleton(): ReactNode {
  const frameSize = useFrameSize();
  return (
    <Skeleton>
      <View className="flex-row items-center gap-3 px-4 py-2.5">
        <View className="h-10 w-10 rounded-full bg-muted" />
        <View className="h-5 w-1/3 rounded-lg bg-muted" />
      </View>
      <View className="self-center rounded-media bg-muted" style={frameSize} />
      <View className="m-5 h-5 w-2/3 rounded-lg bg-muted" />
    </Skeleton>
  );
}
