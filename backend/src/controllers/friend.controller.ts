import {
  blockCustomer,
  listBlockedCustomers,
  unblockCustomer,
} from '../services/friends/customerBlock.service.ts';
import { listFriends, removeFriend } from '../services/friends/friend.service.ts';
import {
  acceptFriendRequest,
  sendFriendRequest,
} from '../services/friends/friendRequest.service.ts';
import { getLeaderboard } from '../services/friends/leaderboard.service.ts';
import { reportCustomerName } from '../services/friends/nameReport.service.ts';
import type { IdParams, List, Page } from '../validators/common.validator.ts';
import type { PageQuery } from '../validators/cursor.validator.ts';
import type { Friend, FriendRequestBody, PublicCustomer } from '../validators/friend.validator.ts';
import type { Leaderboard } from '../validators/leaderboard.validator.ts';
import type { CustomerRequest } from './request.ts';

/** `params.id` is the other customer. */
type CustomerIdRequest = CustomerRequest<{ params: IdParams }>;

export function handleListFriends({ context, customerId }: CustomerRequest): List<Friend> {
  return { items: listFriends(context, customerId) };
}

export function handleSendFriendRequest({
  context,
  customerId,
  body,
}: CustomerRequest<{ body: FriendRequestBody }>): Friend {
  return sendFriendRequest(context, customerId, body.inviteCode);
}

export function handleAcceptFriendRequest({
  context,
  customerId,
  params,
}: CustomerIdRequest): Friend {
  return acceptFriendRequest(context, customerId, params.id);
}

export function handleRemoveFriend({ context, customerId, params }: CustomerIdRequest): void {
  removeFriend(context, customerId, params.id);
}

export function handleListBlockedCustomers({
  context,
  customerId,
  query,
}: CustomerRequest<{ query: PageQuery }>): Page<PublicCustomer> {
  return listBlockedCustomers(context, customerId, query.cursor);
}

export function handleBlockCustomer({ context, customerId, params }: CustomerIdRequest): void {
  blockCustomer(context, customerId, params.id);
}

export function handleUnblockCustomer({ context, customerId, params }: CustomerIdRequest): void {
  unblockCustomer(context, customerId, params.id);
}

export function handleReportCustomerName({ context, customerId, params }: CustomerIdRequest): void {
  reportCustomerName(context, customerId, params.id);
}

export function handleGetLeaderboard({ context, customerId }: CustomerRequest): Leaderboard {
  return getLeaderboard(context, customerId);
}
