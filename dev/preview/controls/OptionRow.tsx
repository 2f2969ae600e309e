import type { ReactNode } from 'react';

interface OptionRowProps<Value> {
  label: string;
  options: [value: Value, label: string][];
  value: Value;
  onChange(value: Value): void;
}

export function OptionRow<Value>(props: OptionRowProps<Value>): ReactNode {
  const { label, options, value, onChange } = props;
  return (
    <div className="option-row">
      {label}
      <div role="radiogroup" aria-label={label}>
        {options.map(([optionValue, optionLabel]) => (
          <button
            key={optionLabel}
            role="radio"
            aria-checked={optionValue === value}
            onClick={() => onChange(optionValue)}
          >
            {optionLabel}
          </button>
        ))}
      </div>
    </div>
  );
}
