import { describe, expect, it } from 'vitest';
import { MAX_FRIEND_COUNT } from '../../src/services/friends/friend.service.ts';
import { sendFriendRequest } from '../../src/services/friends/friendRequest.service.ts';
import { startGamesServer } from './support/gamesServer.ts';

const listFriends = async (player) => (await player.getBody('/friends')).items;

describe('sending a request', () => {
  it('shows each customer only the id and name of the other', async () => {
    const { rowan, maya } = await startGamesServer();

    await rowan.sendRequest(maya);

    expect(await listFriends(rowan)).toEqual([
      { customerId: maya.id, displayName: 'Maya', status: 'outgoing' },
    ]);
    expect(await listFriends(maya)).toEqual([
      { customerId: rowan.id, displayName: 'Rowan', status: 'incoming' },
    ]);
  });

  it('ignores case, spaces and hyphens in the code', async () => {
    const { rowan, createPlayer } = await startGamesServer();
    const friend = createPlayer({ inviteCode: 'ABCD2345' });

    const response = await rowan.sendRequest({ inviteCode: ' abcd-23 45\n' });

    expect(response.body.customerId).toBe(friend.id);
  });

  it('changes nothing when repeated', async () => {
    const { rowan, maya } = await startGamesServer();
    await rowan.sendRequest(maya);

    expect((await rowan.sendRequest(maya)).body.status).toBe('outgoing');
  });

  it('accepts when the other customer asked first', async () => {
    const { rowan, maya } = await startGamesServer();
    await maya.sendRequest(rowan);

    expect((await rowan.sendRequest(maya)).body.status).toBe('accepted');
  });

  it('notifies once when it is cancelled and sent again', async () => {
    const { rowan, maya } = await startGamesServer();
    await rowan.sendRequest(maya);
    await rowan.delete(`/friends/${maya.id}`);

    await rowan.sendRequest(maya).expect(200);

    const { items } = await maya.getBody('/me/notifications');
    expect(items).toMatchObject([{ kind: 'friend', targetId: rowan.id }]);
  });

  it('refuses the code of the sender', async () => {
    const { rowan } = await startGamesServer();

    expect((await rowan.sendRequest(rowan)).body.code).toBe('OWN_INVITE_CODE');
  });

  it('throttles only the customer who guessed 10 wrong codes', async () => {
    const { rowan, maya } = await startGamesServer();
    for (let index = 0; index < 10; index++) {
      await rowan.sendRequest({ inviteCode: `WRONG${index}` }).expect(404);
    }

    expect((await rowan.sendRequest(maya)).status).toBe(429);
    expect((await maya.sendRequest(rowan)).status).toBe(200);
  });

  it('is refused when either list is full', async () => {
    const { context, rowan, maya, createPlayer } = await startGamesServer();
    for (let index = 0; index < MAX_FRIEND_COUNT; index++) {
      sendFriendRequest(context, rowan.id, createPlayer().inviteCode);
    }

    expect((await rowan.sendRequest(maya)).body.code).toBe('FRIEND_LIMIT_REACHED');
    expect((await maya.sendRequest(rowan)).body.code).toBe('FRIEND_LIMIT_REACHED');
  });
});

describe('accepting', () => {
  it('makes both customers friends', async () => {
    const { rowan, maya } = await startGamesServer();

    await rowan.addFriend(maya);

    expect(await listFriends(rowan)).toMatchObject([{ status: 'accepted' }]);
    expect(await listFriends(maya)).toMatchObject([{ status: 'accepted' }]);
  });

  it('notifies the sender once when repeated', async () => {
    const { rowan, maya } = await startGamesServer();
    await rowan.addFriend(maya);

    await maya.post(`/friends/${rowan.id}/accept`).expect(200);

    const { items } = await rowan.getBody('/me/notifications');
    expect(items).toMatchObject([{ body: 'Maya is now on your leaderboard.' }]);
  });

  it('is refused to the sender', async () => {
    const { rowan, maya } = await startGamesServer();
    await rowan.sendRequest(maya);

    expect((await rowan.post(`/friends/${maya.id}/accept`)).body.code).toBe('REQUEST_PENDING');
  });
});

describe('removing', () => {
  it('declines a request', async () => {
    const { rowan, maya } = await startGamesServer();
    await rowan.sendRequest(maya);

    await maya.delete(`/friends/${rowan.id}`).expect(204);

    expect(await listFriends(rowan)).toEqual([]);
  });

  it('ends one friendship for both customers', async () => {
    const { rowan, maya, createPlayer } = await startGamesServer();
    await rowan.addFriend(maya);
    await rowan.addFriend(createPlayer({ displayName: 'Priya' }));

    await rowan.delete(`/friends/${maya.id}`);

    expect(await listFriends(rowan)).toMatchObject([{ displayName: 'Priya' }]);
    expect(await listFriends(maya)).toEqual([]);
  });
});

it.each(['accept', 'block', 'report'])('refuses to %s a stranger', async (action) => {
  const { rowan, maya } = await startGamesServer();

  expect((await rowan.post(`/friends/${maya.id}/${action}`)).body.code).toBe('FRIEND_NOT_FOUND');
});
