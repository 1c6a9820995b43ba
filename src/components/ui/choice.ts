export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  /** Follows a chip's `label`, and stays whole when that is truncated. */
  detail?: string;
}

/** The props of every control that selects one of several options. */
export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
}
