import {
  type Coordinates,
  findNamedPlace,
  getPlaceKey,
  MAX_PLACE_NAME_COUNT,
  placeNameFormSchema,
} from '@fernday/domain';
import { commonStrings, getIssueMessage, placeStrings } from '@fernday/strings';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SwitchRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useSession, useUser } from '@/hooks/app/useSession';
import { useToast } from '@/hooks/ui/useToast';

const strings = placeStrings.naming;

interface PlaceNameSheetProps {
  place: Coordinates;
  isOpen: boolean;
  onClose(): void;
}

/**
 * Edits the name that `place` shows, which can belong to an adjacent position. The form outlives
 * the sheet, so closing the sheet keeps the typed text.
 */
export function PlaceNameSheet({ place, isOpen, onClose }: PlaceNameSheetProps): ReactNode {
  const { updateUser } = useSession();
  const { placeNames = {} } = useUser();
  const { showErrorToast } = useToast();
  const [keepsAdjacentName, setKeepsAdjacentName] = useState(false);
  const namedPlace = findNamedPlace(placeNames, place);
  const hasAdjacentName = namedPlace !== null && getPlaceKey(namedPlace) !== getPlaceKey(place);
  const placeKey = getPlaceKey(hasAdjacentName && !keepsAdjacentName ? namedPlace : place);
  const isNewName = !(placeKey in placeNames);
  const { control, handleSubmit, setError, setFocus } = useForm({
    values: { name: namedPlace?.name ?? '' },
    resolver: zodResolver(placeNameFormSchema),
  });

  /** Closes the sheet first, because a stored name moves the Remove button under a second tap. */
  function saveName(name: string | null): Promise<void> {
    onClose();
    return updateUser({ kind: 'place-name', placeKey, name }).then(
      () => setKeepsAdjacentName(false),
      showErrorToast,
    );
  }

  const submitName = handleSubmit(({ name }) =>
    isNewName && Object.keys(placeNames).length >= MAX_PLACE_NAME_COUNT
      ? setError('name', { message: 'place-name-limit' })
      : saveName(name),
  );

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onOpened={() => setFocus('name')}
      title={isNewName ? strings.add : strings.rename}
      body={strings.body}
    >
      <Controller
        control={control}
        name="name"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={strings.field}
            placeholder={strings.placeholder}
            value={field.value}
            errorMessage={getIssueMessage(fieldState.error)}
            autoCapitalize="words"
            autoComplete="off"
            enterKeyHint="done"
            onChangeText={field.onChange}
            onSubmitEditing={() => submitName()}
          />
        )}
      />
      {hasAdjacentName && (
        <SwitchRow
          label={strings.formatSeparateNameLabel(namedPlace.name)}
          isOn={keepsAdjacentName}
          onChange={setKeepsAdjacentName}
        />
      )}
      <View className="flex-row flex-wrap-reverse gap-2.5">
        {!isNewName && (
          <Button
            variant="destructiveTinted"
            label={strings.remove}
            onPress={() => saveName(null)}
            className="grow"
          />
        )}
        <Button label={commonStrings.save} onPress={submitName} className="grow" />
      </View>
    </Sheet>
  );
}
