import { getInstant, getLocalTime } from '@fernday/domain';
import { formatLocalTime } from '@fernday/strings';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, Pressable, Text, View } from 'react-native';

import type { TimePickerProps } from '@/platform/timePicker';

/** The pickers edit a `Date`. In UTC no time of day is skipped or repeated on any date. */
const TIME_ZONE = 'UTC';
const REFERENCE_DATE = '2000-01-01';

export function TimePicker({
  value,
  is24Hour,
  colorScheme,
  accessibilityLabel,
  onChange,
}: TimePickerProps): ReactElement {
  const pickerProps = {
    mode: 'time',
    timeZoneName: TIME_ZONE,
    value: getInstant(REFERENCE_DATE, value, TIME_ZONE),
    onValueChange: (_event: unknown, date: Date): void => onChange(getLocalTime(date, TIME_ZONE)),
  } as const;

  if (Platform.OS === 'ios') {
    return (
      <View className="items-center">
        <DateTimePicker
          {...pickerProps}
          display="spinner"
          themeVariant={colorScheme}
          accessibilityLabel={accessibilityLabel}
        />
      </View>
    );
  }

  // Android's picker exists only as a dialog.
  const formattedTime = formatLocalTime(value, is24Hour);
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-valuetext={formattedTime}
      className="items-center rounded-card bg-accent py-6 active:opacity-70"
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour })}
    >
      <Text className="text-title font-extrabold text-accent-foreground">{formattedTime}</Text>
    </Pressable>
  );
}
