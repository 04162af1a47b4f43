import {
  handleAcceptFriendRequest,
  handleBlockCustomer,
  handleGetLeaderboard,
  handleListBlockedCustomers,
  handleListFriends,
  handleRemoveFriend,
  handleReportCustomerName,
  handleSendFriendRequest,
  handleUnblockCustomer,
} from '../controllers/friend.controller.ts';
import { createFailureThrottle } from '../middleware/throttle.middleware.ts';
import { idParamsSchema } from '../validators/common.validator.ts';
import { pageQuerySchema } from '../validators/cursor.validator.ts';
import {
  blockedCustomerPageSchema,
  friendListSchema,
  friendRequestBodySchema,
  friendSchema,
} from '../validators/friend.validator.ts';
import { leaderboardSchema } from '../validators/leaderboard.validator.ts';
import { defineRoute } from './defineRoute.ts';

const MAX_FAILED_REQUEST_COUNT = 10;

export const friendRoutes = [
  defineRoute({
    method: 'get',
    path: '/friends',
    operationId: 'listFriends',
    summary: 'Lists friends and pending requests, by name.',
    access: 'customer',
    response: friendListSchema,
    controller: handleListFriends,
  }),
  defineRoute({
    method: 'post',
    path: '/friends/requests',
    operationId: 'sendFriendRequest',
    summary: 'Sends a request to the owner of an invite code, or accepts theirs.',
    access: 'customer',
    createMiddleware: () => [
      createFailureThrottle(
        MAX_FAILED_REQUEST_COUNT,
        (_request, response) => response.locals.customerId,
      ),
    ],
    body: friendRequestBodySchema,
    response: friendSchema,
    controller: handleSendFriendRequest,
  }),
  defineRoute({
    method: 'post',
    path: '/friends/:id/accept',
    operationId: 'acceptFriendRequest',
    summary: 'Accepts the request of the customer with this id.',
    access: 'customer',
    params: idParamsSchema,
    response: friendSchema,
    controller: handleAcceptFriendRequest,
  }),
  defineRoute({
    method: 'delete',
    path: '/friends/:id',
    operationId: 'removeFriend',
    summary: 'Removes a friend, declines their request or cancels a request to them.',
    access: 'customer',
    params: idParamsSchema,
    controller: handleRemoveFriend,
  }),
  defineRoute({
    method: 'get',
    path: '/friends/blocked',
    operationId: 'listBlockedCustomers',
    summary: 'Lists blocked customers, newest first.',
    access: 'customer',
    query: pageQuerySchema,
    response: blockedCustomerPageSchema,
    controller: handleListBlockedCustomers,
  }),
  defineRoute({
    method: 'post',
    path: '/friends/:id/block',
    operationId: 'blockCustomer',
    summary: 'Removes a friend or request, and refuses further requests from that customer.',
    access: 'customer',
    params: idParamsSchema,
    controller: handleBlockCustomer,
  }),
  defineRoute({
    method: 'delete',
    path: '/friends/:id/block',
    operationId: 'unblockCustomer',
    summary: 'Removes a block. It does not restore the friendship.',
    access: 'customer',
    params: idParamsSchema,
    controller: handleUnblockCustomer,
  }),
  defineRoute({
    method: 'post',
    path: '/friends/:id/report',
    operationId: 'reportCustomerName',
    summary: 'Reports the display name of a friend, requester or blocked customer to staff.',
    access: 'customer',
    params: idParamsSchema,
    controller: handleReportCustomerName,
  }),
  defineRoute({
    method: 'get',
    path: '/leaderboard',
    operationId: 'getLeaderboard',
    summary: 'Ranks the caller and their accepted friends for the current week.',
    access: 'customer',
    response: leaderboardSchema,
    controller: handleGetLeaderboard,
  }),
];
