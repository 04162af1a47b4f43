const priceFormat = new Intl.NumberFormat('en-GB', { style: 'currency', currency: 'GBP' });

export function formatPrice(amountMinor: number): string {
  return priceFormat.format(amountMinor / 100);
}
