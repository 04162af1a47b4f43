import { buildItemFields } from '@/test/support/collection/collectionFactory';
import { EMPTY_ITEM_FIELDS } from '@/utils/collection/itemChanges';
import {
  convertToFormValues,
  itemFormSchema,
  parsePrefillParams,
} from '@/utils/collection/itemForm';

function listInvalidFields(values) {
  const { error } = itemFormSchema.safeParse({
    ...convertToFormValues(buildItemFields()),
    ...values,
  });
  return error?.issues.map((issue) => issue.path[0]) ?? [];
}

it.each([
  ['a crystal without a name', { customName: '', crystalId: 'agate' }],
  ['2,000 characters of notes', { notes: '💎'.repeat(2000) }],
  ['more than six photos, as a merge can leave', { photoIds: [...'abcdefg'] }],
])('accepts %s', (_description, values) => {
  expect(listInvalidFields(values)).toEqual([]);
});

it.each([
  ['a blank name without a crystal', { customName: '  ' }, ['customName']],
  ['a name of 201 characters', { customName: 'a'.repeat(201) }, ['customName']],
  ['2,001 characters of notes', { notes: 'a'.repeat(2001) }, ['notes']],
  [
    'a bad price and a missing name together',
    { customName: '', priceText: '?' },
    ['priceText', 'customName'],
  ],
])('refuses %s', (_description, values, expectedFields) => {
  expect(listInvalidFields(values)).toEqual(expectedFields);
});

it.each([
  ['absent', {}],
  ['empty', { crystalId: '', customName: '', acquiredOn: '', pricePaidMinor: '' }],
  [
    'invalid',
    {
      crystalId: 'Not an id',
      customName: ['a', 'b'],
      acquiredOn: '2026-02-30',
      pricePaidMinor: '-1',
    },
  ],
])('leaves fields blank for %s prefill parameters', (_description, searchParams) => {
  expect(parsePrefillParams(searchParams)).toEqual(EMPTY_ITEM_FIELDS);
});
