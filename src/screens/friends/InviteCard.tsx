import { DAY_MS, HOUR_MS } from '@fernday/domain';
import {
  commonStrings,
  formatInviteCode,
  friendStrings,
  getErrorMessage,
  inviteStrings,
} from '@fernday/strings';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Avatar } from '@/components/profile/Avatar';
import { Button } from '@/components/ui/Button';
import { Gradient } from '@/components/ui/Gradient';
import { Skeleton } from '@/components/ui/Skeleton';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { useUser } from '@/hooks/app/useSession';
import { useNow } from '@/hooks/device/useClock';
import type { OwnInvite } from '@/hooks/friends/useInvites';
import { useTheme } from '@/hooks/ui/useTheme';

import { InviteQrCode } from './InviteQrCode';
import { RevokeInviteButton } from './RevokeInviteButton';

/** On a shorter screen, the avatar would push the QR code out of view. */
const MIN_HEIGHT_FOR_AVATAR = 700;

interface InviteCardProps {
  invite: OwnInvite | undefined;
  error: Error | null;
  onRetry(): void;
}

/** The user's name and username, with their invite as a QR code and as text. */
export function InviteCard({ invite, error, onRetry }: InviteCardProps): ReactNode {
  const user = useUser();
  const { colors } = useTheme();
  const showsAvatar = useSafeAreaFrame().height >= MIN_HEIGHT_FOR_AVATAR;
  const qrCodeSize = showsAvatar ? 216 : 176;

  return (
    <View className="grow items-center justify-center overflow-hidden rounded-media bg-accent p-4">
      <Gradient
        color={colors.primary}
        topOpacity={0.16}
        bottomOpacity={0}
        className="inset-x-0 top-0 h-1/2"
      />
      {showsAvatar && (
        <View className="mb-1.5 rounded-full bg-white p-[3px]">
          <Avatar profile={user} size={70} />
        </View>
      )}
      <Text variant="heading" className="text-center">
        {user.displayName}
      </Text>
      <Text selectable variant="label" weight="regular" className="mb-4 text-center opacity-75">
        {friendStrings.formatHandle(user.handle)}
      </Text>
      {invite && <InviteDetails invite={invite} qrCodeSize={qrCodeSize} />}
      {!invite && !error && <InviteSkeleton qrCodeSize={qrCodeSize} />}
      {!invite && error && (
        <View className="w-full max-w-72 items-center gap-3 rounded-card bg-card p-5">
          <Text variant="label" weight="regular" tone="muted" className="text-center">
            {getErrorMessage(error)}
          </Text>
          <Button label={commonStrings.retry} size="small" variant="tinted" onPress={onRetry} />
        </View>
      )}
      {(invite || !error) && <RevokeInviteButton />}
    </View>
  );
}

function InviteDetails({
  invite,
  qrCodeSize,
}: {
  invite: OwnInvite;
  qrCodeSize: number;
}): ReactNode {
  // Without the extra hour, a new invite of 7 days would read as 6.
  const dayCount = Math.floor((invite.expiresAt + HOUR_MS - useNow().getTime()) / DAY_MS);
  return (
    <>
      <InviteQrCode url={invite.url} size={qrCodeSize} />
      <Text
        selectable
        aria-label={inviteStrings.formatCodeLabel(invite.code)}
        variant="heading"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        className="mb-1 mt-4 tracking-[2.5px]"
      >
        {formatInviteCode(invite.code)}
      </Text>
      <Text variant="caption" tone="muted" className="text-center">
        {inviteStrings.formatScanHint(Math.max(dayCount, 0))}
      </Text>
    </>
  );
}

function InviteSkeleton({ qrCodeSize }: { qrCodeSize: number }): ReactNode {
  return (
    <Skeleton className="items-center">
      <View className="rounded-card bg-card" style={{ width: qrCodeSize, height: qrCodeSize }} />
      <View className="mt-4 h-[27px] w-44 rounded-full bg-card" />
      <View className="mt-2 h-3.5 w-56 rounded-full bg-card" />
    </Skeleton>
  );
}
