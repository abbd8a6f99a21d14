import {
  createContext,
  use,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {Glyph, type GlyphName} from '../Glyph';

/** The enclosing Card shows a string result, or the error, beneath its controls. */
type Action<Value = void> = (value: Value) => unknown;

const RunActionContext = createContext<(action: Action) => unknown>(action =>
  action(),
);

interface CardProps {
  title: string;
  icon: GlyphName;
  children: ReactNode;
}

export function Card({title, icon, children}: CardProps): ReactElement {
  const [outcome, setOutcome] = useState({text: '', isError: false});

  async function runAction(action: Action): Promise<void> {
    try {
      const result = await action();
      setOutcome({
        text: typeof result === 'string' ? result : '',
        isError: false,
      });
    } catch (error) {
      setOutcome({text: (error as Error).message, isError: true});
    }
  }

  return (
    <section className="card" aria-label={title}>
      <h3>
        <Glyph name={icon} />
        {title}
      </h3>
      <RunActionContext value={runAction}>{children}</RunActionContext>
      <output data-error={outcome.isError}>{outcome.text}</output>
    </section>
  );
}

interface ButtonProps {
  variant?: 'primary' | 'tonal' | 'plain';
  icon?: GlyphName;
  onPress: Action;
  children: ReactNode;
}

export function Button({
  variant = 'tonal',
  icon,
  onPress,
  children,
}: ButtonProps): ReactElement {
  const runAction = use(RunActionContext);
  return (
    <button className={variant} onClick={() => runAction(onPress)}>
      {icon && <Glyph name={icon} />}
      {children}
    </button>
  );
}

interface ChoiceProps<Value extends string> {
  label: string;
  /** Labels by value. */
  options: Record<Value, string>;
  value: Value;
  onChange: Action<Value>;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const runAction = use(RunActionContext);
  return (
    <div className="segments" role="group" aria-label={label}>
      {(Object.keys(options) as Value[]).map(option => (
        <button
          key={option}
          aria-pressed={option === value}
          onClick={() => runAction(() => onChange(option))}>
          {options[option]}
        </button>
      ))}
    </div>
  );
}

export function Select<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const runAction = use(RunActionContext);
  return (
    <label className="field">
      <span>{label}</span>
      <select
        value={value}
        onChange={event =>
          runAction(() => onChange(event.target.value as Value))
        }>
        {Object.entries<string>(options).map(([option, text]) => (
          <option key={option} value={option}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
}

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: Action<boolean>;
}

export function Switch({label, isOn, onChange}: SwitchProps): ReactElement {
  const runAction = use(RunActionContext);
  return (
    <label className="switch">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={() => runAction(() => onChange(!isOn))}
      />
    </label>
  );
}

interface TextFormProps {
  label: string;
  initialValue?: string;
  submitLabel: string;
  onSubmit: Action<string>;
}

export function TextForm({
  label,
  initialValue = '',
  submitLabel,
  onSubmit,
}: TextFormProps): ReactElement {
  const runAction = use(RunActionContext);
  const [value, setValue] = useState(initialValue);
  return (
    <form
      className="row"
      onSubmit={event => {
        event.preventDefault();
        runAction(() => onSubmit(value.trim()));
      }}>
      <input
        required
        aria-label={label}
        placeholder={label}
        value={value}
        onChange={event => setValue(event.target.value)}
      />
      <button className="primary">{submitLabel}</button>
    </form>
  );
}

interface ListProps {
  emptyText: string;
  children: ReactElement[];
}

export function List({emptyText, children}: ListProps): ReactElement {
  return children.length > 0 ? (
    <ul tabIndex={0}>{children}</ul>
  ) : (
    <p>{emptyText}</p>
  );
}
