import { z } from 'zod';
import type {
  DeliveryField,
  DeliveryValues,
} from '../../../services/products/deliveryImport.service.ts';
import { getSearchKey } from '../../../utils/searchText.ts';
import { priceMinorSchema } from '../../../validators/product.validator.ts';
import { staffProductShape } from '../../../validators/productStaff.validator.ts';
import { createIntegerField, createMoneyField, createOptionalField } from '../../forms/fields.ts';
import { createTimeCell } from './timeCell.ts';

interface DeliveryColumn {
  heading: string;
  /** Other accepted headings. */
  aliases: string[];
  isRequired?: true;
  hint: string;
}

export const DELIVERY_COLUMNS: Record<DeliveryField, DeliveryColumn> = {
  code: {
    heading: 'Code',
    aliases: ['SKU', 'ID', 'Product code', 'Stock code', 'Item code'],
    isRequired: true,
    hint: 'Your own code, different for each piece.',
  },
  title: {
    heading: 'Title',
    aliases: ['Name', 'Piece', 'Product', 'Product name'],
    isRequired: true,
    hint: 'What customers see in the shop.',
  },
  priceMinor: {
    heading: 'Price',
    aliases: ['Price GBP', 'Selling price', 'Retail price'],
    isRequired: true,
    hint: 'In pounds, like 12.50 or £12.50.',
  },
  stock: {
    heading: 'Stock',
    aliases: ['Quantity', 'Qty'],
    isRequired: true,
    hint: 'How many arrived. Used only for a new code.',
  },
  crystalName: { heading: 'Crystal', aliases: ['Stone'], hint: 'The stone’s name in the guide.' },
  deliveryName: {
    heading: 'Delivery',
    aliases: ['Delivery name'],
    hint: 'The name that customers see on the delivery.',
  },
  earlyAccessFrom: {
    heading: 'Early access from',
    aliases: ['Early access', 'Early access date'],
    hint: 'When signed-in customers see it. Day first, UK time.',
  },
  publicFrom: {
    heading: 'Public from',
    aliases: ['Public', 'Public date'],
    hint: 'When everyone sees it. Blank means straight away.',
  },
  description: { heading: 'Description', aliases: [], hint: 'Size, weight and where it’s from.' },
};

export const DELIVERY_FIELDS = Object.keys(DELIVERY_COLUMNS) as DeliveryField[];

const FIELDS_BY_HEADING_KEY = new Map(
  DELIVERY_FIELDS.flatMap((field) => {
    const { heading, aliases } = DELIVERY_COLUMNS[field];
    return [heading, ...aliases].map((name) => [getSearchKey(name), field] as const);
  }),
);

export function findDeliveryField(heading: string): DeliveryField | undefined {
  return FIELDS_BY_HEADING_KEY.get(getSearchKey(heading));
}

const DECIMAL_COMMA_PATTERN = /^(\d+|\d{1,3}(\.\d{3})+),\d\d?$/;

/** Converts "1.250,50" and "1 250,50" to "1250.50". It leaves the ambiguous "1.250" to be refused. */
function normalizeNumber(text: string): string {
  const number = text.replace(/(?<=\d)[ '’](?=\d{3}\b)/g, '');
  return DECIMAL_COMMA_PATTERN.test(number) ? number.replaceAll('.', '').replace(',', '.') : number;
}

function normalizePrice(text: string): string {
  return normalizeNumber(text.replace(/^(£|GBP) ?| ?(£|GBP)$/i, ''));
}

function normalizeQuantity(text: string): string {
  return normalizeNumber(text).replace(/\.00?$/, '');
}

function joinLines(text: string): string {
  return text.replace(/\s+/g, ' ');
}

/** Converts the text of a row's cells, by field, into its values. */
export function createDeliveryRowSchema(): z.ZodType<DeliveryValues> {
  return z.object({
    code: z
      .string()
      .refine(
        (code) => !/^\d[\d.,]*E\+\d+$/i.test(code),
        'The spreadsheet has shortened this code. Format the column as text and type it again',
      )
      .pipe(staffProductShape.code),
    title: z.preprocess(joinLines, staffProductShape.title),
    priceMinor: z.preprocess(normalizePrice, createMoneyField(priceMinorSchema)),
    stock: z.preprocess(normalizeQuantity, createIntegerField(staffProductShape.stock)),
    crystalName: createOptionalField(z.string()),
    deliveryName: createOptionalField(z.preprocess(joinLines, staffProductShape.deliveryName)),
    earlyAccessFrom: createOptionalField(createTimeCell()),
    publicFrom: createOptionalField(createTimeCell()),
    description: createOptionalField(staffProductShape.description),
  });
}
