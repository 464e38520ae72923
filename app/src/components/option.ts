/** One choice in chips, tabs, a picker or an option sheet. */
export interface Option<Value extends string | number = string> {
  value: Value;
  label: string;
  detail?: string;
  count?: number;
  /** The heading above it in an option sheet. Keep a group's options together. */
  group?: string;
}

export const toggled = <Value>(values: readonly Value[], value: Value): Value[] =>
  values.includes(value) ? values.filter((other) => other !== value) : [...values, value];

/** Options from a record of labels, such as `{ asia: 'Asia' }`. */
export const optionsFrom = <Value extends string>(labels: Record<Value, string>): Option<Value>[] =>
  (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
