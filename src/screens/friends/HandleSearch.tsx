import { friendRequestSchemas } from '@fernday/domain';
import {
  addFriendStrings,
  getErrorMessage,
  getIssueMessage,
  relationshipStrings,
} from '@fernday/strings';
import { zodResolver } from '@hookform/resolvers/zod';
import AtSign from 'lucide-react-native/icons/at-sign';
import { type ReactNode, useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { PersonRow } from '@/components/friends/PersonRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useUser } from '@/hooks/app/useSession';
import { useRelationship } from '@/hooks/friends/useFriends';
import { usePersonSearch } from '@/hooks/friends/useProfile';

import { RelationshipActions } from './RelationshipActions';

export function HandleSearch(): ReactNode {
  const user = useUser();
  const { clearErrors, control, handleSubmit } = useForm({
    defaultValues: { handle: '' },
    resolver: zodResolver(friendRequestSchemas.findUser),
    reValidateMode: 'onSubmit',
  });
  const { field, fieldState } = useController({ control, name: 'handle' });
  const [submittedHandle, setSubmittedHandle] = useState<string | null>(null);
  const searchQuery = usePersonSearch(submittedHandle);
  const submitSearch = handleSubmit(({ handle }) =>
    handle === submittedHandle ? searchQuery.refetch() : setSubmittedHandle(handle),
  );
  const errorMessage = searchQuery.error
    ? getErrorMessage(searchQuery.error)
    : getIssueMessage(fieldState.error);

  function changeHandle(handle: string): void {
    field.onChange(handle);
    clearErrors();
    setSubmittedHandle(null);
  }

  return (
    <View className="mb-1 mt-2 gap-2">
      <TextField
        label={addFriendStrings.handleLabel}
        placeholder={addFriendStrings.handlePlaceholder}
        value={field.value}
        errorMessage={errorMessage}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={changeHandle}
        onSubmitEditing={() => submitSearch()}
        leading={
          <View className="mr-1.5">
            <Icon icon={AtSign} size={17} tone="muted" />
          </View>
        }
        trailing={
          <Button
            label={addFriendStrings.find}
            size="small"
            variant="link"
            isLoading={searchQuery.isFetching}
            onPress={submitSearch}
            className="-mr-4"
          />
        }
      />
      {searchQuery.isSuccess && <SearchResult userId={searchQuery.data.userId} />}
      {!searchQuery.isSuccess && errorMessage === undefined && (
        <Text variant="caption" tone="muted" className="px-1">
          {addFriendStrings.formatOwnHandleHint(user.handle)}
        </Text>
      )}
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
