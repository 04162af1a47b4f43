const poundsFormat = new Intl.NumberFormat('en-GB', { style: 'currency', currency: 'GBP' });

/** Formats pence as pounds: 450 becomes "£4.50". */
export function formatMoney(amountMinor: number): string {
  return poundsFormat.format(amountMinor / 100);
}
