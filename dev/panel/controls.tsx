import type { ReactNode } from 'react';
import type { PreviewServices } from '../services';

export interface PanelProps {
  services: PreviewServices;
}

export function PanelSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <fieldset>
      <legend>{title}</legend>
      {children}
    </fieldset>
  );
}

interface ControlProps<Value> {
  label: string;
  initialValue: Value;
  onChange(value: Value): void;
}

export function PanelToggle({ label, initialValue, onChange }: ControlProps<boolean>) {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        defaultChecked={initialValue}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

export function PanelSelect<Value extends string>({
  label,
  options,
  initialValue,
  onChange,
}: ControlProps<Value> & { options: readonly Value[] }) {
  return (
    <label>
      {label}
      <select defaultValue={initialValue} onChange={event => onChange(event.target.value as Value)}>
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
