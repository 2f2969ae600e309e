import { getLocalDate, type Invite } from '@fernday/domain';
import {
  formatInviteCode,
  formatLocalDate,
  getErrorMessage,
  inviteStrings,
} from '@fernday/strings';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { RetryRow } from '@/components/ui/RetryRow';
import { Skeleton } from '@/components/ui/Skeleton';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { useUser } from '@/hooks/app/useSession';
import { useOwnInvite } from '@/hooks/friends/useInvites';
import { useSharing } from '@/hooks/media/useSharing';

/** The user's invite code, what accepting it grants, and the button that shares it. */
export function InvitePanel(): ReactNode {
  const { displayName } = useUser();
  const { shareText } = useSharing();
  const { data: invite, error, refetch } = useOwnInvite();

  function shareInvite(): void {
    if (invite) {
      shareText(inviteStrings.formatInviteMessage(displayName, invite.code));
    }
  }

  if (error && !invite) {
    return <RetryRow message={getErrorMessage(error)} onRetry={refetch} />;
  }
  return (
    <View className="gap-3">
      {invite ? (
        <InviteCode invite={invite} />
      ) : (
        <Skeleton>
          <View className="h-20 rounded-button bg-muted" />
        </Skeleton>
      )}
      <Text variant="caption" tone="muted" className="px-1 text-center">
        {inviteStrings.visibilityNotice}
      </Text>
      <Button label={inviteStrings.share} icon={Share} isDisabled={!invite} onPress={shareInvite} />
    </View>
  );
}

function InviteCode({ invite }: { invite: Invite }): ReactNode {
  const { timeZone } = useUser();
  const expiryDate = getLocalDate(new Date(invite.expiresAt), timeZone);
  return (
    <View className="min-h-20 items-center justify-center gap-0.5 rounded-button bg-accent p-3">
      <Text
        selectable
        aria-label={inviteStrings.formatCodeLabel(invite.code)}
        variant="heading"
        tone="accent"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        className="tracking-[2.5px]"
      >
        {formatInviteCode(invite.code)}
      </Text>
      <Text variant="caption" tone="accent" className="text-center">
        {inviteStrings.formatInviteExpiry(formatLocalDate(expiryDate, 'dayMonth'))}
      </Text>
    </View>
  );
}
