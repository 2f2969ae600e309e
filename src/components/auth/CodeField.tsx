import { normalizeDigits, SIGN_IN_CODE_LENGTH } from '@fernday/domain';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';

interface CodeFieldProps {
  label: string;
  value: string;
  errorMessage: string | undefined;
  /** Receives only the digits of what was typed or pasted. */
  onChange(code: string): void;
}

/**
 * One invisible input covers the digit boxes, so paste and autofill work as in any field. It has
 * no `caretHidden`, because Android shows no paste menu without a caret.
 */
export function CodeField({ label, value, errorMessage, onChange }: CodeFieldProps): ReactNode {
  function getBorderClass(index: number): string {
    if (errorMessage !== undefined) {
      return 'border-destructive';
    }
    return index === value.length ? 'border-primary' : 'border-border';
  }

  return (
    <View className="gap-2">
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              className={clsx(
                'h-16 flex-1 items-center justify-center rounded-input border-[1.5px] bg-card',
                getBorderClass(index),
              )}
            >
              <Text variant="title" weight="semibold" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          value={value}
          autoComplete="one-time-code"
          autoFocus
          inputMode="numeric"
          onChangeText={text =>
            onChange(normalizeDigits(text).replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))
          }
          // iOS ignores touches on a view whose opacity is 0.01 or less.
          className="absolute inset-0 text-transparent opacity-[0.02]"
        />
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}
