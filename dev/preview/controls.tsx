import type { ReactElement, ReactNode } from 'react';

interface CardProps {
  title: string;
  children: ReactNode;
}

export function Card({ title, children }: CardProps): ReactElement {
  return (
    <section className="card">
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface SelectProps<Value extends string> {
  label: string;
  values: readonly Value[];
  initialValue: Value;
  onChange: (value: Value) => void;
}

export function Select<Value extends string>({
  label,
  values,
  initialValue,
  onChange,
}: SelectProps<Value>): ReactElement {
  return (
    <div className="control">
      {label}
      <select
        aria-label={label}
        defaultValue={initialValue}
        onChange={event => onChange(event.target.value as Value)}
      >
        {values.map(value => (
          <option key={value}>{value}</option>
        ))}
      </select>
    </div>
  );
}

interface CheckboxProps {
  label: string;
  initialValue?: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({
  label,
  initialValue,
  onChange,
}: CheckboxProps): ReactElement {
  return (
    <label className="control">
      {label}
      <input
        type="checkbox"
        defaultChecked={initialValue}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

interface ButtonProps {
  label: string;
  isPressed?: boolean;
  onClick: () => void;
}

export function Button({
  label,
  isPressed,
  onClick,
}: ButtonProps): ReactElement {
  return (
    <button className="button" aria-pressed={isPressed} onClick={onClick}>
      {label}
    </button>
  );
}
