import type { Moment } from '@fernday/domain';
import {
  commonStrings,
  friendStrings,
  getDisplayName,
  tabStrings,
  tagStrings,
} from '@fernday/strings';
import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { xor } from 'es-toolkit/array/xor';
import Check from 'lucide-react-native/icons/check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { SelectionTouchable } from '@/components/ui/SelectionTouchable';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useUser } from '@/hooks/app/useSession';
import { type Friend, useFriends } from '@/hooks/friends/useFriends';
import { DETAILS_SEAL_MARGIN_MS, useSaveDeadline } from '@/hooks/journal/useSaveDeadline';

import { PersonLabel } from './PersonLabel';

interface TagPickerSheetProps {
  isOpen: boolean;
  moment: Pick<Moment, 'sealAt' | 'taggedUserIds' | 'untaggedUserIds'>;
  /**
   * Called for Done, for a dismissal, on leaving the app and just before `sealAt`, so that no selection
   * is lost. `taggedUserIds` is null when the user toggled no checkbox.
   */
  onClose(taggedUserIds: string[] | null): void;
}

export function TagPickerSheet({ isOpen, moment, onClose }: TagPickerSheetProps): ReactNode {
  const navigation = useNavigation();
  const hasFriends = useUser().friendIds.length > 0;
  const [selectedUserIds, setSelectedUserIds] = useState<string[] | null>(null);

  function closeSheet(): void {
    onClose(selectedUserIds);
  }

  useSaveDeadline(isOpen ? moment.sealAt - DETAILS_SEAL_MARGIN_MS : null, closeSheet);

  // The selection is reset on opening, so that it stays displayed while the sheet slides out.
  const [wasOpen, setWasOpen] = useState(isOpen);
  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    if (isOpen) {
      setSelectedUserIds(null);
    }
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={tagStrings.pickerTitle}
      headerAction={
        <Button label={commonStrings.done} size="small" variant="tinted" onPress={closeSheet} />
      }
    >
      {hasFriends ? (
        <FriendOptions
          taggedUserIds={selectedUserIds ?? moment.taggedUserIds}
          untaggedUserIds={moment.untaggedUserIds ?? []}
          onChange={setSelectedUserIds}
        />
      ) : (
        <>
          <Text tone="muted">{tagStrings.noFriends}</Text>
          <Button
            label={tabStrings.addFriend}
            icon={UserPlus}
            onPress={() => navigation.navigate('AddFriend')}
          />
        </>
      )}
    </Sheet>
  );
}

interface FriendOptionsProps {
  taggedUserIds: string[];
  untaggedUserIds: string[];
  onChange(taggedUserIds: string[]): void;
}

function FriendOptions({
  taggedUserIds,
  untaggedUserIds,
  onChange,
}: FriendOptionsProps): ReactNode {
  const friends = useFriends();
  return (
    <View>
      {friends.map(friend => (
        <FriendOption
          key={friend.userId}
          friend={friend}
          isTagged={taggedUserIds.includes(friend.userId)}
          hasRemovedTag={untaggedUserIds.includes(friend.userId)}
          onToggle={() => onChange(xor(taggedUserIds, [friend.userId]))}
        />
      ))}
    </View>
  );
}

interface FriendOptionProps {
  friend: Friend;
  isTagged: boolean;
  hasRemovedTag: boolean;
  onToggle(): void;
}

function FriendOption({ friend, isTagged, hasRemovedTag, onToggle }: FriendOptionProps): ReactNode {
  const caption = hasRemovedTag ? tagStrings.removedOwnTag : undefined;
  const handle = friend.profile ? friendStrings.formatHandle(friend.profile.handle) : undefined;
  return (
    <SelectionTouchable
      role="checkbox"
      aria-checked={isTagged}
      aria-label={getDisplayName(friend.profile)}
      accessibilityHint={caption ?? handle}
      disabled={hasRemovedTag}
      onPress={onToggle}
      className="flex-row items-center justify-between gap-3 py-2"
    >
      <PersonLabel userId={friend.userId} caption={caption} />
      {!hasRemovedTag && (
        <View
          className={clsx(
            'h-7 w-7 items-center justify-center rounded-full border-[1.5px]',
            isTagged ? 'border-primary bg-primary' : 'border-muted-foreground bg-card',
          )}
        >
          {isTagged && <Icon icon={Check} size={16} tone="onPrimary" />}
        </View>
      )}
    </SelectionTouchable>
  );
}
