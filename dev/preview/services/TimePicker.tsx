import { type KeyboardEvent, type ReactNode, useLayoutEffect, useRef } from 'react';

import type { TimePickerProps } from '@/platform/timePicker';

/** Equals the row height of `.wheel` in phone.css. */
const ROW_HEIGHT_PX = 36;
const STEPS_BY_KEY: Record<string, number> = { ArrowUp: -1, ArrowDown: 1 };

const padNumber = (value: number): string => String(value).padStart(2, '0');

const MINUTE_LABELS = Array.from({ length: 60 }, (_, minute) => padNumber(minute));
const HOUR_24_LABELS = Array.from({ length: 24 }, (_, hour) => padNumber(hour));
const HOUR_12_LABELS = Array.from({ length: 12 }, (_, hour) => String(hour || 12));

export function TimePicker(props: TimePickerProps): ReactNode {
  const { value, is24Hour, accessibilityLabel, onChange } = props;
  const [hour = 0, minute = 0] = value.split(':').map(Number);
  const hourLabels = is24Hour ? HOUR_24_LABELS : HOUR_12_LABELS;
  const hourIndex = hour % hourLabels.length;

  const changeTime = (newHour: number, newMinute: number): void =>
    onChange(`${padNumber(newHour)}:${padNumber(newMinute)}`);

  return (
    <div className="time-picker" role="group" aria-label={accessibilityLabel}>
      <Wheel
        name="Hour"
        labels={hourLabels}
        selectedIndex={hourIndex}
        onSelect={index => changeTime(hour - hourIndex + index, minute)}
      />
      <Wheel
        name="Minute"
        labels={MINUTE_LABELS}
        selectedIndex={minute}
        onSelect={index => changeTime(hour, index)}
      />
      {!is24Hour && (
        <Wheel
          name="AM or PM"
          labels={['AM', 'PM']}
          selectedIndex={Math.floor(hour / 12)}
          onSelect={index => changeTime(index * 12 + hourIndex, minute)}
        />
      )}
    </div>
  );
}

interface WheelProps {
  name: string;
  labels: string[];
  selectedIndex: number;
  onSelect(index: number): void;
}

function Wheel({ name, labels, selectedIndex, onSelect }: WheelProps): ReactNode {
  const wheelRef = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    wheelRef.current?.scrollTo({ top: selectedIndex * ROW_HEIGHT_PX });
  }, [selectedIndex]);

  function selectIndex(index: number): void {
    if (index !== selectedIndex && index >= 0 && index < labels.length) {
      onSelect(index);
    }
  }

  function handleKeyDown(event: KeyboardEvent): void {
    const step = STEPS_BY_KEY[event.key];
    if (step) {
      event.preventDefault();
      selectIndex(selectedIndex + step);
    }
  }

  return (
    <div
      ref={wheelRef}
      className="wheel"
      role="listbox"
      aria-label={name}
      tabIndex={0}
      onKeyDown={handleKeyDown}
      onScrollEnd={event => selectIndex(Math.round(event.currentTarget.scrollTop / ROW_HEIGHT_PX))}
    >
      {labels.map((label, index) => (
        <div
          key={label}
          role="option"
          aria-selected={index === selectedIndex}
          onClick={() => selectIndex(index)}
        >
          {label}
        </div>
      ))}
    </div>
  );
}
