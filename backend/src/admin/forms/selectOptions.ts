export interface SelectOption {
  value: string;
  label: string;
}

/** Labels "third-eye" as "Third eye". */
export function listEnumOptions({ options }: { options: string[] }): SelectOption[] {
  return options.map((value) => ({
    value,
    label: value.charAt(0).toUpperCase() + value.slice(1).replaceAll('-', ' '),
  }));
}

export function listLabelledOptions(labelsByValue: Record<string, string>): SelectOption[] {
  return Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));
}
