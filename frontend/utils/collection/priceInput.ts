import { formatMoney } from '@/utils/money';

export const MAX_PRICE_MINOR = 100_000_000;

const POUNDS_UNIT_PATTERN = /^(£|gbp) ?| ?(£|gbp|pounds?)$/g;
const PENCE_PATTERN = /^(\d+) ?(p|pence)$/;
/** "£1.50p", as written on many price labels. */
const POUNDS_WITH_PENCE_UNIT_PATTERN = /^(£.*\.\d\d)p$/;
const POUNDS_PATTERN = /^(\d*|[1-9]\d{0,2}(,\d{3})+)(\.\d{0,2})?$/;

type ParsedPrice = { amountMinor: number | null } | { errorMessage: string };

function parsePounds(text: string): ParsedPrice {
  const amountText = text
    .replace(POUNDS_WITH_PENCE_UNIT_PATTERN, '$1')
    .replace(POUNDS_UNIT_PATTERN, '');
  if (POUNDS_PATTERN.test(amountText) && /\d/.test(amountText)) {
    return checkPriceLimit(Math.round(Number(amountText.replace(/,/g, '')) * 100));
  }
  return { errorMessage: describePriceError(amountText) };
}

function describePriceError(amountText: string): string {
  if (/^[-−]/.test(amountText)) return 'A price can’t be less than zero.';
  if (/[$€¥]/.test(amountText)) return 'Enter the price in pounds, like 12.50.';
  if (/^[\d,]*\.\d{3,}$/.test(amountText)) {
    return 'Use up to two digits after the full stop, like 1.20 or 1,200.';
  }
  if (amountText.includes(',')) {
    return 'Use a full stop for pence and a comma for thousands, like 12.50 or 1,250.';
  }
  return 'Enter one amount, like 12.50.';
}

function checkPriceLimit(amountMinor: number): ParsedPrice {
  if (amountMinor <= MAX_PRICE_MINOR) return { amountMinor };
  return { errorMessage: `Enter a price up to ${formatMoney(MAX_PRICE_MINOR)}.` };
}

/** Reads a price as people type it: "12", "£12.5", "1,200.00", "50p". Blank text is no price. */
export function parsePriceInput(priceText: string): ParsedPrice {
  const text = priceText.normalize('NFKC').trim().toLowerCase();
  if (text === '') return { amountMinor: null };
  const penceText = PENCE_PATTERN.exec(text)?.[1];
  return penceText ? checkPriceLimit(Number(penceText)) : parsePounds(text);
}

/** Formats pence as a plain number of pounds: 120050 becomes "1200.50", and null becomes "". */
export function formatPriceInput(amountMinor: number | null): string {
  return amountMinor === null ? '' : (amountMinor / 100).toFixed(2);
}
