const integerFormat = new Intl.NumberFormat('en-GB');

export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** Formats a count with its noun: "1 crystal", "1,200 points". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}
