import type { Moment } from '@fernday/domain';
import { commonStrings, formatFullDate, momentStrings } from '@fernday/strings';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { PersonMenu } from '@/components/friends/PersonMenu';
import { BackButton } from '@/components/layout/BackButton';
import { BottomBar } from '@/components/layout/BottomBar';
import { BottomFade } from '@/components/layout/BottomFade';
import { Avatar } from '@/components/profile/Avatar';
import { ErrorState } from '@/components/ui/ErrorState';
import { Touchable } from '@/components/ui/Touchable';
import { UnreachableState } from '@/components/ui/UnreachableState';
import { useToday } from '@/hooks/device/useClock';
import { useIsOnline } from '@/hooks/device/useDeviceState';
import { useFriendMoment } from '@/hooks/friends/useFriendMoments';
import { useProfile } from '@/hooks/friends/useProfile';
import { useCaptureTime } from '@/hooks/moment/useCaptureTime';

import { FriendAudienceChip } from './AudienceChips';
import { MomentHeading } from './MomentHeading';
import { MomentPage } from './MomentPage';
import { MomentSkeleton, MomentUnavailable } from './MomentPlaceholders';
import { MomentSummary } from './MomentSummary';

export function FriendMoment({ momentId }: { momentId: string }): ReactNode {
  const state = useFriendMoment(momentId);
  const isOnline = useIsOnline();
  return (
    <>
      {state.status === 'ready' && <FriendMomentPage moment={state.moment} />}
      {state.status === 'loading' && <MomentSkeleton />}
      {state.status === 'unavailable' && <MomentUnavailable />}
      {state.status === 'failed' && isOnline && (
        <ErrorState error={state.error} onRetry={state.restartListener} />
      )}
      {state.status === 'failed' && !isOnline && (
        <UnreachableState title={commonStrings.offline} body={momentStrings.detail.offlineBody} />
      )}
      <BottomFade />
      <BottomBar className="justify-between">
        <BackButton />
        {state.status === 'ready' && <PersonMenu userId={state.moment.ownerId} />}
      </BottomBar>
    </>
  );
}

function FriendMomentPage({ moment }: { moment: Moment }): ReactNode {
  const navigation = useNavigation();
  const profile = useProfile(moment.ownerId);
  const date = formatFullDate(moment.localDate, useToday());
  const captureTime = useCaptureTime(moment);
  const name = profile?.displayName ?? '';
  return (
    <MomentPage moment={moment}>
      <MomentHeading
        title={name}
        subtitle={`${date} · ${captureTime}`}
        mood={moment.mood}
        leading={
          <Touchable
            aria-label={momentStrings.detail.formatOpenStoryLabel(name)}
            onPress={() => navigation.navigate('FriendStory', { userId: moment.ownerId })}
          >
            <Avatar profile={profile} size={44} />
          </Touchable>
        }
      />
      <MomentSummary moment={moment} audienceChip={<FriendAudienceChip moment={moment} />} />
    </MomentPage>
  );
}
