import { momentStrings } from '@fernday/strings';
import { type ReactNode, type Ref, useState } from 'react';
import { TextInput } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { MAX_FONT_SCALE } from '@/components/ui/Text';
import { useTheme } from '@/hooks/ui/useTheme';

/** Leaves room for the keyboard and the sheet's header on the smallest phones. */
const HEIGHT_FRACTION = 0.22;

interface NoteInputProps {
  ref: Ref<TextInput>;
  /** Shown until the user types. */
  defaultText: string;
  isReadOnly: boolean;
  onChange(text: string): void;
}

/**
 * Holds its own text, because props reach a sheet's content one commit late. A late `value` makes
 * the native input revert each keystroke, which moves the caret and ends IME composition.
 */
export function NoteInput({ ref, defaultText, isReadOnly, onChange }: NoteInputProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const height = useSafeAreaFrame().height * HEIGHT_FRACTION;
  const [typedText, setTypedText] = useState<string | null>(null);

  function changeText(nextText: string): void {
    setTypedText(nextText);
    onChange(nextText);
  }

  return (
    <TextInput
      ref={ref}
      aria-label={momentStrings.note.label}
      value={typedText ?? defaultText}
      placeholder={momentStrings.note.placeholder}
      multiline
      readOnly={isReadOnly}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.mutedForeground}
      selectionColor={colors.primary}
      textAlignVertical="top"
      onChangeText={changeText}
      className="rounded-input bg-secondary p-3.5 text-body text-foreground"
      style={{ height }}
    />
  );
}
