/** An inline control for choosing a time of day. Times are `HH:MM`. */
export interface TimePickerProps {
  value: string;
  is24Hour: boolean;
  colorScheme: 'light' | 'dark';
  accessibilityLabel: string;
  onChange(value: string): void;
}
