import type { OwnerId } from '@/types/session';

export function getOwnerId(customerId: string | null): OwnerId {
  return customerId === null ? 'guest' : `customer:${customerId}`;
}
