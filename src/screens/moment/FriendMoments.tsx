import { parseMomentId } from '@fernday/domain';
import { friendMomentStrings, getDisplayName } from '@fernday/strings';
import { clsx } from 'clsx';
import { range } from 'es-toolkit/math/range';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PersonMenu } from '@/components/friends/PersonMenu';
import { BackButton } from '@/components/layout/BackButton';
import { BottomBar } from '@/components/layout/BottomBar';
import { BottomFade } from '@/components/layout/BottomFade';
import { Avatar } from '@/components/profile/Avatar';
import { GlassPanel } from '@/components/ui/GlassPanel';
import { Icon } from '@/components/ui/Icon';
import { Pager } from '@/components/ui/Pager';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFriendPages } from '@/hooks/friends/useFriendPages';
import { useProfile } from '@/hooks/friends/useProfile';

import { FriendMomentPage } from './FriendMomentPage';

interface FriendMomentsProps {
  initialMomentId: string;
  groupMomentIds?: string[];
}

export function FriendMoments({ initialMomentId, groupMomentIds }: FriendMomentsProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { momentIds, pageIndex, showPage } = useFriendPages(initialMomentId, groupMomentIds);
  const { ownerId } = parseMomentId(momentIds[pageIndex] ?? initialMomentId);
  const ownerProfile = useProfile(ownerId);
  const nextMomentId = momentIds[pageIndex + 1];

  function renderPage(index: number): ReactNode {
    const momentId = momentIds[index];
    return (
      momentId && (
        <FriendMomentPage key={momentId} momentId={momentId} isCurrent={index === pageIndex} />
      )
    );
  }

  return (
    <>
      <View style={{ paddingTop: insets.top }}>
        {momentIds.length > 1 && (
          <PageIndicator pageIndex={pageIndex} pageCount={momentIds.length} />
        )}
      </View>
      <Pager
        index={pageIndex}
        minIndex={0}
        maxIndex={momentIds.length - 1}
        onChange={showPage}
        renderPage={renderPage}
      />
      <BottomFade />
      <BottomBar className="justify-between">
        <BackButton />
        <View className="flex-1 items-center">
          {nextMomentId && (
            <NextButton momentId={nextMomentId} onPress={() => showPage(pageIndex + 1)} />
          )}
        </View>
        {ownerProfile !== null && <PersonMenu key={ownerId} userId={ownerId} />}
      </BottomBar>
    </>
  );
}

function PageIndicator({
  pageIndex,
  pageCount,
}: {
  pageIndex: number;
  pageCount: number;
}): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={friendMomentStrings.formatPosition(pageIndex + 1, pageCount)}
      className="flex-row gap-1 px-4 pt-1"
    >
      {range(pageCount).map(index => (
        <View
          key={index}
          className={clsx(
            'h-[3px] flex-1 rounded-full',
            index <= pageIndex ? 'bg-white' : 'bg-white/30',
          )}
        />
      ))}
    </View>
  );
}

function NextButton({ momentId, onPress }: { momentId: string; onPress(): void }): ReactNode {
  const profile = useProfile(parseMomentId(momentId).ownerId);
  const label = friendMomentStrings.formatNextLabel(getDisplayName(profile));
  return (
    <Touchable aria-label={label} onPress={onPress} className="max-w-full">
      <GlassPanel className="h-14 flex-row items-center gap-2 px-3.5">
        <View className="hidden min-[360px]:flex">
          <Avatar profile={profile} size={28} />
        </View>
        <Text
          weight="semibold"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          className="shrink"
        >
          {label}
        </Text>
        <Icon icon={ArrowRight} size={18} tone="accent" />
      </GlassPanel>
    </Touchable>
  );
}
