import { and, eq, or, sql, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { memoizeByDatabase } from '../../config/database.ts';
import { customers } from '../../models/customer.model.ts';
import { friendships } from '../../models/friend.model.ts';
import { ApiError } from '../../utils/ApiError.ts';
import type { Friend } from '../../validators/friend.validator.ts';
import { compareDisplayNames, publicCustomerColumns } from './publicCustomer.service.ts';

/** Counts friends and requests together. It bounds the friend list and the leaderboard. */
export const MAX_FRIEND_COUNT = 100;

const getFriendsQuery = memoizeByDatabase((database) =>
  database
    .select({ ...publicCustomerColumns, status: friendships.status })
    .from(friendships)
    .innerJoin(customers, eq(customers.id, friendships.friendId))
    .where(eq(friendships.customerId, sql.placeholder('customerId')))
    .prepare(),
);

/** Lists friends and pending requests by name. */
export function listFriends(context: AppContext, customerId: string): Friend[] {
  return getFriendsQuery(context.database).all({ customerId }).sort(compareDisplayNames);
}

/** Finds a friend or a pending request. */
export function findFriend(
  context: AppContext,
  customerId: string,
  friendId: string,
): Friend | undefined {
  return listFriends(context, customerId).find((friend) => friend.customerId === friendId);
}

export function requireFriend(context: AppContext, customerId: string, friendId: string): Friend {
  const friend = findFriend(context, customerId, friendId);
  if (friend) return friend;
  throw new ApiError(404, 'FRIEND_NOT_FOUND', 'They are no longer in your friends or requests.');
}

/** Matches both rows of the friendship between two customers. */
export function createFriendshipCondition(customerId: string, friendId: string): SQL | undefined {
  return or(
    and(eq(friendships.customerId, customerId), eq(friendships.friendId, friendId)),
    and(eq(friendships.customerId, friendId), eq(friendships.friendId, customerId)),
  );
}

/** Ends a friendship, or declines or cancels a request. The other customer is not notified. */
export function removeFriend(context: AppContext, customerId: string, friendId: string): void {
  context.database.delete(friendships).where(createFriendshipCondition(customerId, friendId)).run();
}
