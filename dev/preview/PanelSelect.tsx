import type { ReactElement } from "react";

interface PanelSelectProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  /** Undefined shows a prompt in place of an option. */
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function PanelSelect<Value extends string>({
  label,
  options,
  value,
  onChange,
}: PanelSelectProps<Value>): ReactElement {
  return (
    <label>
      <span>{label}</span>
      <select
        aria-label={label}
        onChange={({ target }) => {
          const option = options.find((candidate) => candidate.value === target.value);
          if (option) onChange(option.value);
        }}
        value={value ?? ""}
      >
        {value === undefined && <option value="">Choose…</option>}
        {options.map((option) => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        ))}
      </select>
    </label>
  );
}
