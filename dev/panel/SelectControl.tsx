import type { ReactElement } from 'react';

interface SelectControlProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
}

export const SelectControl = <Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SelectControlProps<Value>): ReactElement => (
  <label>
    {label}
    <select
      aria-label={label}
      value={value}
      onChange={event => onChange(options[event.target.selectedIndex])}
    >
      {options.map(option => (
        <option key={option}>{option}</option>
      ))}
    </select>
  </label>
);
