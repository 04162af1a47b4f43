import { eq } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { runTransaction } from '../../config/database.ts';
import { customers } from '../../models/customer.model.ts';
import { friendships } from '../../models/friend.model.ts';
import { ApiError } from '../../utils/ApiError.ts';
import type { Friend } from '../../validators/friend.validator.ts';
import { findBlockedCustomer } from './customerBlock.service.ts';
import {
  createFriendshipCondition,
  findFriend,
  listFriends,
  MAX_FRIEND_COUNT,
  requireFriend,
} from './friend.service.ts';
import {
  listCustomerNotifications,
  queueCustomerNotification,
} from '../notifications/notification.service.ts';

/** A recipient who has blocked the sender is reported as unknown, so the block stays private. */
function requireRecipientId(context: AppContext, senderId: string, inviteCode: string): string {
  const recipient = context.database
    .select({ id: customers.id })
    .from(customers)
    .where(eq(customers.inviteCode, inviteCode))
    .get();
  if (!recipient || findBlockedCustomer(context, recipient.id, senderId)) {
    const message = 'We could not find that code. Please check it with your friend.';
    throw new ApiError(404, 'INVITE_CODE_NOT_FOUND', message);
  }
  return recipient.id;
}

function assertRequestAllowed(context: AppContext, senderId: string, recipientId: string): void {
  if (recipientId === senderId) {
    throw new ApiError(409, 'OWN_INVITE_CODE', 'That is your own code. Share it with a friend.');
  }
  if (findBlockedCustomer(context, senderId, recipientId)) {
    throw new ApiError(
      409,
      'CUSTOMER_BLOCKED',
      'You have blocked this person. Unblock them first.',
    );
  }
  if (listFriends(context, senderId).length >= MAX_FRIEND_COUNT) {
    const message = `You can have up to ${MAX_FRIEND_COUNT} friends and requests. Remove one first.`;
    throw new ApiError(409, 'FRIEND_LIMIT_REACHED', message);
  }
  if (listFriends(context, recipientId).length >= MAX_FRIEND_COUNT) {
    throw new ApiError(409, 'FRIEND_LIMIT_REACHED', 'Their list of friends is full.');
  }
}

/** Skips a sender who is already in the recipient's queue, so resending a request cannot spam it. */
function notifyRecipient(context: AppContext, senderId: string, recipientId: string): void {
  const notifications = listCustomerNotifications(context, recipientId);
  if (notifications.some(({ kind, targetId }) => kind === 'friend' && targetId === senderId))
    return;
  queueCustomerNotification(context, recipientId, {
    kind: 'friend',
    targetId: senderId,
    title: 'New friend request',
    body: 'Someone would like to join your leaderboard. Tap to see who.',
  });
}

export function acceptFriendRequest(
  context: AppContext,
  recipientId: string,
  senderId: string,
): Friend {
  return runTransaction(context.database, () => {
    const sender = requireFriend(context, recipientId, senderId);
    if (sender.status === 'accepted') return sender;
    if (sender.status === 'outgoing') {
      throw new ApiError(409, 'REQUEST_PENDING', 'Your request is still waiting for their reply.');
    }
    context.database
      .update(friendships)
      .set({ status: 'accepted' })
      .where(createFriendshipCondition(recipientId, senderId))
      .run();
    const { displayName } = requireFriend(context, senderId, recipientId);
    queueCustomerNotification(context, senderId, {
      kind: 'friend',
      targetId: recipientId,
      title: 'Friend request accepted',
      body: `${displayName} is now on your leaderboard.`,
    });
    return { ...sender, status: 'accepted' };
  });
}

/** Repeating a request changes nothing. If the owner of `inviteCode` asked first, it accepts. */
export function sendFriendRequest(
  context: AppContext,
  senderId: string,
  inviteCode: string,
): Friend {
  return runTransaction(context.database, () => {
    const recipientId = requireRecipientId(context, senderId, inviteCode);
    const friend = findFriend(context, senderId, recipientId);
    if (friend?.status === 'incoming') return acceptFriendRequest(context, senderId, recipientId);
    if (friend) return friend;

    assertRequestAllowed(context, senderId, recipientId);
    context.database
      .insert(friendships)
      .values([
        { customerId: senderId, friendId: recipientId, status: 'outgoing' },
        { customerId: recipientId, friendId: senderId, status: 'incoming' },
      ])
      .run();
    notifyRecipient(context, senderId, recipientId);
    return requireFriend(context, senderId, recipientId);
  });
}
