import { clsx } from 'clsx';
import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useTheme } from '@/hooks/ui/useTheme';

import { FieldError } from './FieldError';
import { MAX_FONT_SCALE, Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus'> {
  ref?: Ref<TextInput>;
  label: string;
  /** A hidden label still names the field for screen readers. */
  isLabelHidden?: boolean;
  errorMessage?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden = false,
  errorMessage,
  leading,
  trailing,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? 'border-primary' : 'border-border';
  return (
    <View className="gap-2">
      {!isLabelHidden && (
        <Text variant="overline" tone="muted" aria-hidden className="px-1">
          {label}
        </Text>
      )}
      <View
        className={clsx(
          'min-h-control flex-row items-center rounded-input border-[1.5px] bg-card px-4',
          errorMessage ? 'border-destructive' : validBorderClass,
        )}
      >
        {leading}
        <TextInput
          aria-label={label}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.mutedForeground}
          selectionColor={colors.primary}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className="min-h-12 min-w-0 flex-1 px-0 text-[16px] text-foreground"
          {...props}
        />
        {trailing}
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}
