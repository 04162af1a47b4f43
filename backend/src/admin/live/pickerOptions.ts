import { z } from 'zod';
import type { AppContext } from '../../config/context.ts';
import {
  getCustomerProfile,
  searchCustomers,
  type CustomerProfile,
} from '../../services/staff/customerStaff.service.ts';
import { findChatHandleOwnerId } from '../../services/live/liveReservationAssignment.service.ts';
import {
  suggestLiveProducts,
  suggestUnlinkedChatHandles,
  type LiveProduct,
} from '../../services/live/liveSuggestion.service.ts';
import { chatHandleSchema } from '../../validators/liveReservation.validator.ts';

const MAX_SUGGESTION_COUNT = 4;

interface PickerOption {
  /** The fields that the option stands for, as a query string. */
  value: string;
  label: string;
  hint?: string;
  icon?: string;
  product?: LiveProduct;
}

function formatOptionValue(fields: Record<string, string>): string {
  return new URLSearchParams(fields).toString();
}

/** Reads the `value` of the chosen option back into its fields. */
export function createPickerField(requiredMessage: string): z.ZodType<Record<string, string>> {
  return z
    .string(requiredMessage)
    .transform((value) => Object.fromEntries(new URLSearchParams(value)));
}

function createCustomerOption({
  id,
  displayName,
  email,
  chatHandles,
}: CustomerProfile): PickerOption {
  const hint = [...chatHandles.map((chatHandle) => `@${chatHandle}`), email].join(' · ');
  return { value: formatOptionValue({ customerId: id }), label: displayName, hint };
}

function createChatHandleOption(chatHandle: string, isNew: boolean): PickerOption {
  return {
    value: formatOptionValue({ chatHandle }),
    label: `@${chatHandle}`,
    hint: isNew ? 'New handle. You’ll get a code.' : 'Has claims. Not linked yet.',
    icon: isNew ? 'plus' : 'at-sign',
  };
}

/**
 * The first option is preselected. The typed text, read as a handle, comes first if it is a known
 * handle or starts with "@", and otherwise last.
 */
export function listBuyerOptions(context: AppContext, search: string): PickerOption[] {
  const typedHandle = chatHandleSchema.safeParse(search).data;
  if (!typedHandle) return [];
  const ownerId = findChatHandleOwnerId(context, typedHandle);
  const unlinkedHandles = suggestUnlinkedChatHandles(context, search);
  const isKnownHandle = ownerId !== null || unlinkedHandles.includes(typedHandle);
  const typedOption = ownerId
    ? createCustomerOption(getCustomerProfile(context, ownerId))
    : createChatHandleOption(typedHandle, !isKnownHandle);

  const matches = [
    ...searchCustomers(context, { search, pageNumber: 1 }).items.map(createCustomerOption),
    ...unlinkedHandles.map((chatHandle) => createChatHandleOption(chatHandle, false)),
  ]
    .filter(({ value }) => value !== typedOption.value)
    .slice(0, MAX_SUGGESTION_COUNT);
  return isKnownHandle || search.startsWith('@')
    ? [typedOption, ...matches]
    : [...matches, typedOption];
}

/** An option carries the price that it shows, which applies if staff type none. */
export function listProductOptions(context: AppContext, search: string): PickerOption[] {
  if (!search) return [];
  const products = suggestLiveProducts(context, search, { maxCount: MAX_SUGGESTION_COUNT });
  return [
    ...products.map((product) => ({
      value: formatOptionValue({ id: product.id, priceMinor: String(product.priceMinor) }),
      label: product.title,
      product,
    })),
    {
      value: formatOptionValue({ title: search }),
      label: search,
      hint: 'New piece. Enter its price below.',
      icon: 'plus',
    },
  ];
}
