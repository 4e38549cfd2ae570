/** The props of a control that selects one of several options. */
export interface SingleChoiceProps<Value> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  value: NoInfer<Value> | null;
  onChange: (value: Value) => void;
}
