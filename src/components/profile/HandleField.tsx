import { handleSchema } from '@fernday/domain';
import { errorMessages, getIssueMessage, profileStrings } from '@fernday/strings';
import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useEffect, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { type Availability, useHandleChoice } from '@/hooks/auth/useProfileSetup';

interface HandleFieldProps {
  /** The handle of an existing profile, which takes the place of the suggestion. */
  currentHandle?: string;
  onSubmit(): void;
}

/**
 * Edits `handle` of the surrounding `FormProvider` and checks its availability. Until the user
 * types in it, the field holds a suggestion for `displayName`.
 */
export function HandleField({ currentHandle, onSubmit }: HandleFieldProps): ReactNode {
  const {
    field: { ref, onChange, onBlur },
    fieldState,
  } = useController<{ handle: string }>({ name: 'handle' });
  const displayName =
    useWatch<{ displayName?: string }, 'displayName'>({ name: 'displayName' }) ?? '';
  const [typedHandle, setTypedHandle] = useState(currentHandle ?? null);
  const { handle, availability } = useHandleChoice(displayName, typedHandle);
  useEffect(() => {
    onChange(handle);
  }, [handle, onChange]);

  const parsedHandle = handleSchema.safeParse(handle);
  // A handle that is still too short is reported only on blur or submit.
  const typingIssue = parsedHandle.error?.issues.find(
    issue => issue.message !== 'handle-too-short',
  );
  return (
    <TextField
      ref={ref}
      label={profileStrings.handle}
      placeholder={profileStrings.handlePlaceholder}
      leading={
        !handle.trim().startsWith('@') && (
          <Text tone="muted" aria-hidden>
            @
          </Text>
        )
      }
      trailing={
        !fieldState.error &&
        handle !== currentHandle && <AvailabilityMark availability={availability} />
      }
      value={handle}
      errorMessage={
        availability === 'taken'
          ? errorMessages['handle-taken']
          : getIssueMessage(fieldState.error ?? typingIssue)
      }
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
      selectTextOnFocus={typedHandle === null}
      onChangeText={setTypedHandle}
      onBlur={onBlur}
      onSubmitEditing={() => onSubmit()}
    />
  );
}

function AvailabilityMark({ availability }: { availability: Availability }): ReactNode {
  if (availability === 'checking') {
    return <Spinner />;
  }
  return (
    availability === 'available' && (
      <View aria-live="polite" className="flex-row items-center gap-1 pl-2">
        <Icon icon={Check} size={16} tone="accent" />
        <Text
          variant="caption"
          weight="semibold"
          tone="accent"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {profileStrings.handleAvailable}
        </Text>
      </View>
    )
  );
}
