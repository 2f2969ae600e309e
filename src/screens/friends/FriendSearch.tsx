import { addFriendStrings, relationshipStrings } from '@fernday/strings';
import { useNavigation } from '@react-navigation/native';
import AtSign from 'lucide-react-native/icons/at-sign';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { PersonRow } from '@/components/friends/PersonRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useRelationship } from '@/hooks/friends/useFriends';
import { useFriendSearch } from '@/hooks/friends/useFriendSearch';

import { RelationshipActions } from './RelationshipActions';

/** One field for a username, an invite code, or a pasted link or message. */
export function FriendSearch({ autoFocus }: { autoFocus?: boolean }): ReactNode {
  const navigation = useNavigation();
  const [input, setInput] = useState('');
  const { foundInviteCode, foundUserId, errorMessage, isSearching, startSearch, clearSearch } =
    useFriendSearch();

  function changeInput(text: string): void {
    setInput(text);
    clearSearch();
  }

  const openInvite = useEffectEvent((inviteCode: string) => {
    clearSearch();
    Keyboard.dismiss();
    navigation.navigate('Invite', { inviteCode });
  });
  useEffect(() => {
    if (foundInviteCode !== null) {
      openInvite(foundInviteCode);
    }
  }, [foundInviteCode]);

  const hasInput = input.trim() !== '';
  return (
    <View className="mt-1 gap-2">
      <TextField
        label={addFriendStrings.searchLabel}
        isLabelHidden
        placeholder={addFriendStrings.searchLabel}
        value={input}
        errorMessage={errorMessage}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={autoFocus}
        enterKeyHint="search"
        onChangeText={changeInput}
        onSubmitEditing={() => hasInput && startSearch(input)}
        leading={
          <View className="mr-2">
            <Icon icon={AtSign} size={18} tone="muted" />
          </View>
        }
        trailing={
          hasInput && (
            <Button
              label={addFriendStrings.find}
              size="small"
              variant="link"
              isLoading={isSearching}
              onPress={() => startSearch(input)}
              className="-mr-4"
            />
          )
        }
      />
      {foundUserId !== null && <SearchResult userId={foundUserId} />}
    </View>
  );
}

function SearchResult({ userId }: { userId: string }): ReactNode {
  const relationship = useRelationship(userId);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Card className="gap-2.5 px-3.5 pb-3.5 pt-1">
      <PersonRow userId={userId} />
      <Text variant="label" weight="regular" tone="muted" className="-mt-2">
        {relationshipStrings[relationship].body}
      </Text>
      <RelationshipActions userId={userId} />
    </Card>
  );
}
