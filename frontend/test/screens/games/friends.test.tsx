import { renderGames } from '@/test/support/renderGames';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { FakeResponse } from '@/test/support/fakeApiServer';
import { pressButton } from '@/test/support/pressButton';
import { buildCustomer } from '@/test/support/session';
import { buildPage } from '@/test/support/shopFactories';
import { buildFriend } from '@/test/support/socialFactories';

const NO_CONTENT = new FakeResponse(204);

async function renderFriends(friends, handlers = {}) {
  const { fakeApi } = await renderGames('/friends', {
    isSignedIn: true,
    handlers: {
      'GET /me': buildCustomer({ inviteCode: 'ABCD2345' }),
      'GET /friends': { items: friends },
      ...handlers,
    },
  });
  await screen.findByText(friends[0]?.displayName ?? 'No friends here yet');
  return fakeApi;
}

async function submitInviteCode(text) {
  await pressButton('Enter a friend’s code');
  fireEvent.changeText(await screen.findByLabelText('Your friend’s invite code'), text);
  await pressButton('Send request');
}

it('shares the invite code', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderFriends([]);

  await pressButton('Share my code');

  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('ABCD-2345') });
});

it('lists a sent request', async () => {
  const maya = buildFriend('Maya', 'outgoing');
  const fakeApi = await renderFriends([], { 'POST /friends/requests': maya });
  fakeApi.handlers['GET /friends'] = { items: [maya] };

  await submitInviteCode('wxyz 6789');

  expect(await screen.findByText('Waiting for a reply')).toBeOnTheScreen();
});

it('keeps a refused code beside the server’s message', async () => {
  const refusal = new FakeResponse(404, { code: 'INVITE_CODE_NOT_FOUND', message: 'Unknown code' });
  await renderFriends([], { 'POST /friends/requests': refusal });

  await submitInviteCode('WXYZ6789');

  expect(await screen.findByText('Unknown code')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('WXYZ6789')).toBeOnTheScreen();
});

it('lists an accepted request as a friend', async () => {
  const fakeApi = await renderFriends([buildFriend('Maya', 'incoming')], {
    'POST /friends/maya/accept': buildFriend('Maya'),
  });
  fakeApi.handlers['GET /friends'] = { items: [buildFriend('Maya')] };

  await pressButton('Accept Maya');

  expect(await screen.findByText('Your friends')).toBeOnTheScreen();
});

it('removes a declined request', async () => {
  const fakeApi = await renderFriends([buildFriend('Maya', 'incoming')], {
    'DELETE /friends/maya': NO_CONTENT,
  });
  fakeApi.handlers['GET /friends'] = { items: [] };

  await pressButton('Decline Maya');

  await screen.findByText('No friends here yet');
  expect(fakeApi.getRequests('DELETE /friends/maya')).toHaveLength(1);
});

it.each([
  ['Remove friend', 'DELETE /friends/maya', 'accepted'],
  ['Withdraw request', 'DELETE /friends/maya', 'outgoing'],
  ['Block', 'POST /friends/maya/block', 'incoming'],
  ['Report name', 'POST /friends/maya/report', 'accepted'],
])('confirms "%s" and then sends %s', async (label, expectedRoute, status) => {
  const fakeApi = await renderFriends([buildFriend('Maya', status)], {
    [expectedRoute]: NO_CONTENT,
  });
  await pressButton('Options for Maya');
  await pressButton(label);
  await screen.findByRole('button', { name: 'Cancel' });

  await pressButton(label);

  await waitFor(() => expect(fakeApi.getRequests(expectedRoute)).toHaveLength(1));
});

it('removes an unblocked customer from the blocked list', async () => {
  const fakeApi = await renderFriends([], {
    'GET /friends/blocked': buildPage([buildFriend('Maya')]),
    'DELETE /friends/maya/block': NO_CONTENT,
  });
  await pressButton('Blocked people');
  await screen.findByText('Maya');
  fakeApi.handlers['GET /friends/blocked'] = buildPage([]);

  await pressButton('Unblock Maya');

  await screen.findByText('Nobody is blocked');
  expect(fakeApi.getRequests('DELETE /friends/maya/block')).toHaveLength(1);
});
