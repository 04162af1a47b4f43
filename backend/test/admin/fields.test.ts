import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import {
  checkboxField,
  createIntegerField,
  createListField,
  createMoneyField,
  createOptionalField,
} from '../../src/admin/forms/fields.ts';
import { parseForm } from '../../src/admin/forms/formState.ts';
import { createShopTimeField, formatShopTimeInput } from '../../src/admin/forms/shopTimeField.ts';
import { priceMinorSchema, stockDeltaSchema } from '../../src/validators/product.validator.ts';

function parseField(field, typedValue) {
  const values = typedValue === undefined ? {} : { field: typedValue };
  const { input, form } = parseForm(z.object({ field }), values);
  return { value: input?.field, error: form.fieldErrors.field };
}

describe('a money field', () => {
  const field = createMoneyField(priceMinorSchema);

  it.each([
    ['12', 1200],
    ['12.5', 1250],
    [' £ 12.50 ', 1250],
    ['.99', 99],
    ['19.99', 1999],
    ['1,250.00', 125_000],
  ])('reads "%s" as %i pence', (text, expectedAmount) => {
    expect(parseField(field, text).value).toBe(expectedAmount);
  });

  it.each(['12,50', '12.505', '-3', '1e3', '$12', '.', 'twelve'])('refuses "%s"', (text) => {
    expect(parseField(field, text).error).toBe('Enter pounds and pence, like 12.50');
  });

  it('states its maximum in pounds', () => {
    expect(parseField(field, '200000').error).toBe('Enter £100,000.00 or less');
  });

  it.each(['', undefined])('asks for a value when it is %j', (text) => {
    expect(parseField(field, text).error).toBe('Fill this in');
  });
});

describe('an integer field', () => {
  const field = createIntegerField(stockDeltaSchema);

  it.each([
    ['+5', 5],
    ['−5', -5],
    [' 1,200 ', 1200],
  ])('reads "%s" as %i', (text, expectedValue) => {
    expect(parseField(field, text).value).toBe(expectedValue);
  });

  it.each(['1.5', '1,20', '0x10'])('refuses "%s"', (text) => {
    expect(parseField(field, text).error).toBe('Enter a whole number');
  });
});

describe('a shop time field', () => {
  const field = createShopTimeField();

  it.each([
    ['winter', '2027-01-15T19:00', '2027-01-15T19:00:00.000Z'],
    ['summer', '2027-07-15T19:00', '2027-07-15T18:00:00.000Z'],
    ['just before the clocks go forward', '2027-03-28T00:59', '2027-03-28T00:59:00.000Z'],
    ['just after the clocks go forward', '2027-03-28T02:00', '2027-03-28T01:00:00.000Z'],
    ['just before the repeated hour', '2027-10-31T00:59', '2027-10-30T23:59:00.000Z'],
    ['just after the repeated hour', '2027-10-31T02:00', '2027-10-31T02:00:00.000Z'],
  ])('converts a London time both ways: %s', (_season, localTime, timestamp) => {
    expect(parseField(field, localTime).value).toBe(timestamp);
    expect(formatShopTimeInput(timestamp)).toBe(localTime);
  });

  it.each([
    ['2027-03-28T01:30', 'The clocks go forward'],
    ['2027-10-31T01:30', 'The clocks go back'],
    ['2027-02-30T19:00', 'Choose a date and time'],
    ['0027-01-15T19:00', 'Check the year'],
    ['', 'Choose a date and time'],
  ])('refuses "%s" and names the cause', (localTime, expectedError) => {
    expect(parseField(field, localTime).error).toContain(expectedError);
  });

  it('keeps an untouched stored time, even in the repeated hour', () => {
    const storedTimestamp = '2027-10-31T01:30:45.000Z';

    const { value } = parseField(createShopTimeField(storedTimestamp), '2027-10-31T01:30');

    expect(value).toBe(storedTimestamp);
  });
});

describe('fields that a browser may omit', () => {
  it.each([' ', undefined])('reads an optional field of %j as null', (text) => {
    expect(parseField(createOptionalField(z.string().min(3)), text).value).toBeNull();
  });

  it.each([
    [undefined, []],
    ['a', ['a']],
    [
      ['a', 'b'],
      ['a', 'b'],
    ],
  ])('reads a list of %j as an array', (typedValue, expectedValue) => {
    const field = createListField(z.array(z.string()));

    expect(parseField(field, typedValue).value).toEqual(expectedValue);
  });

  it('validates an omitted list', () => {
    const field = createListField(z.array(z.string()).min(1));

    expect(parseField(field, undefined).error).toBe('Choose at least 1');
  });

  it.each([
    ['on', true],
    [undefined, false],
  ])('reads a checkbox of %j as %s', (text, expectedValue) => {
    expect(parseField(checkboxField, text).value).toBe(expectedValue);
  });
});
