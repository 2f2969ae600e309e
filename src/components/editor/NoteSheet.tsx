import { countGraphemes } from '@fernday/domain';
import { commonStrings, errorMessages, momentStrings, syncStrings } from '@fernday/strings';
import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactNode, useRef } from 'react';
import { Keyboard, type TextInput, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Sheet } from '@/components/ui/Sheet';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { useSharing } from '@/hooks/media/useSharing';
import type { EditorMoment } from '@/lib/journal/journalTypes';

import { NoteInput } from './NoteInput';
import { useNoteDraft } from './useNoteDraft';

const strings = momentStrings.note;

interface NoteSheetProps {
  /** The moment as it was when editing began. */
  moment: EditorMoment;
  isOpen: boolean;
  onClose(): void;
}

export function NoteSheet({ moment, isOpen, onClose }: NoteSheetProps): ReactNode {
  const navigation = useNavigation();
  const inputRef = useRef<TextInput>(null);
  const { text, isTooLong, isSealed, setText, flushText } = useNoteDraft(moment);
  // Text over the limit is not saved, so the sheet stays open until it is shortened.
  const canClose = isSealed || !isTooLong;

  function closeSheet(): void {
    // After a link has opened another screen, the journal keeps that text as unsaved content.
    if (canClose || !navigation.isFocused()) {
      flushText();
      Keyboard.dismiss();
      onClose();
    }
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      onOpened={() => inputRef.current?.focus()}
      title={strings.label}
      isTitleHidden
      isSwipeEnabled={false}
    >
      <View className="-mb-1 flex-row items-center gap-3">
        <Text
          role="heading"
          variant="heading"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          className="flex-1"
        >
          {strings.label}
        </Text>
        <Text
          variant="caption"
          weight="medium"
          tone={isTooLong ? 'destructive' : 'muted'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {strings.formatCharacterCount(countGraphemes(text))}
        </Text>
        <Button
          label={commonStrings.done}
          size="small"
          isDisabled={!canClose}
          onPress={closeSheet}
        />
      </View>
      <NoteInput ref={inputRef} defaultText={text} isReadOnly={isSealed} onChange={setText} />
      {isSealed ? (
        <SealedNoteNotice text={text} />
      ) : (
        <FieldError message={isTooLong ? errorMessages['note-too-long'] : undefined} />
      )}
    </Sheet>
  );
}

function SealedNoteNotice({ text }: { text: string }): ReactNode {
  const { shareText } = useSharing();
  return (
    <>
      <Text role="alert" variant="caption" tone="muted">
        {strings.sealed}
      </Text>
      {text !== '' && (
        <Button
          label={syncStrings.copyNote}
          icon={Copy}
          variant="tinted"
          onPress={() => shareText(text)}
        />
      )}
    </>
  );
}
