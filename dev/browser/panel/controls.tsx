import type {LucideIcon} from 'lucide-react-native';
import {type ReactElement, type ReactNode, useState} from 'react';

export interface SectionProps {
  title: string;
  icon: LucideIcon;
  children: ReactNode;
}

export function Section({title, icon: Icon, children}: SectionProps): ReactElement {
  return (
    <section aria-label={title} className="card">
      <h2>
        <Icon size={18} />
        {title}
      </h2>
      {children}
    </section>
  );
}

export interface PanelButtonProps {
  label: string;
  icon?: LucideIcon;
  onClick: () => void;
  /** Makes the button a toggle. */
  isPressed?: boolean;
  isPrimary?: boolean;
  isDisabled?: boolean;
}

export function PanelButton({label, icon: Icon, ...props}: PanelButtonProps): ReactElement {
  return (
    <button
      type="button"
      className={props.isPrimary ? 'button primary' : 'button'}
      aria-pressed={props.isPressed}
      disabled={props.isDisabled}
      onClick={() => props.onClick()}>
      {Icon && <Icon size={16} />}
      {label}
    </button>
  );
}

export interface FileButtonProps {
  label: string;
  icon: LucideIcon;
  onChoose: (file: File) => void;
}

export function FileButton({label, icon: Icon, onChoose}: FileButtonProps): ReactElement {
  return (
    <label className="button">
      <Icon size={16} />
      {label}
      <input
        type="file"
        onChange={({target}) => {
          const file = target.files?.[0];
          // Lets the same file be chosen again.
          target.value = '';
          if (file) {
            onChoose(file);
          }
        }}
      />
    </label>
  );
}

export interface ChoiceProps<Value> {
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function RadioRow<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <div className="field">
      <span>{label}</span>
      <div role="radiogroup" aria-label={label} className="segments">
        {options.map(option => (
          <label key={option.label}>
            <input
              type="radio"
              name={label}
              checked={option.value === value}
              onChange={() => onChange(option.value)}
            />
            {option.label}
          </label>
        ))}
      </div>
    </div>
  );
}

export function SelectRow<Value extends string>(props: ChoiceProps<Value>): ReactElement {
  return (
    <div className="field">
      <span>{props.label}</span>
      <select
        aria-label={props.label}
        value={props.value}
        onChange={event => props.onChange(event.target.value as Value)}>
        {props.options.map(({value, label}) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </select>
    </div>
  );
}

/** Returns a function that runs an action, and an element with the message of its last failure. */
export function useErrorMessage(): [(action: () => unknown) => Promise<void>, ReactNode] {
  const [message, setMessage] = useState<string>();
  async function runAction(action: () => unknown): Promise<void> {
    setMessage(undefined);
    try {
      await action();
    } catch (error) {
      setMessage((error as Error).message);
    }
  }
  const element = message && (
    <p role="alert" className="error">
      {message}
    </p>
  );
  return [runAction, element];
}
