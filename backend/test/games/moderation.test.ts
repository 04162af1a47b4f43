import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { customers } from '../../src/models/customer.model.ts';
import {
  listNameReports,
  resolveNameReport,
} from '../../src/services/friends/nameReport.service.ts';
import { startGamesServer } from './support/gamesServer.ts';

describe('blocking', () => {
  async function startServerWithBlock() {
    const server = await startGamesServer();
    await server.rowan.addFriend(server.maya);
    await server.rowan.post(`/friends/${server.maya.id}/block`).expect(204);
    return server;
  }

  it('ends the friendship', async () => {
    const { maya } = await startServerWithBlock();

    expect((await maya.getBody('/friends')).items).toEqual([]);
  });

  it('answers the blocked customer as if the code were unknown', async () => {
    const { rowan, maya } = await startServerWithBlock();

    const blockedResponse = await maya.sendRequest(rowan).expect(404);
    const unknownCodeResponse = await maya.sendRequest({ inviteCode: 'UNKNOWN' });

    expect(blockedResponse.body).toEqual(unknownCodeResponse.body);
  });

  it('refuses a request to the blocked customer', async () => {
    const { rowan, maya } = await startServerWithBlock();

    expect((await rowan.sendRequest(maya)).body.code).toBe('CUSTOMER_BLOCKED');
  });

  it('lists a repeated block once, and only to its owner', async () => {
    const { rowan, maya } = await startServerWithBlock();

    await rowan.post(`/friends/${maya.id}/block`).expect(204);

    expect((await rowan.getBody('/friends/blocked')).items).toEqual([
      { customerId: maya.id, displayName: 'Maya' },
    ]);
    expect((await maya.getBody('/friends/blocked')).items).toEqual([]);
  });

  it('allows requests again after unblocking', async () => {
    const { rowan, maya } = await startServerWithBlock();

    await rowan.delete(`/friends/${maya.id}/block`);

    expect((await maya.sendRequest(rowan)).body.status).toBe('outgoing');
  });

  it('cannot be removed by the blocked customer', async () => {
    const { rowan, maya } = await startServerWithBlock();

    await maya.delete(`/friends/${rowan.id}/block`);

    expect((await maya.sendRequest(rowan)).status).toBe(404);
  });
});

describe('reporting a name', () => {
  async function startServerWithReport() {
    const server = await startGamesServer();
    const { context, rowan, maya } = server;
    await rowan.addFriend(maya);
    await rowan.post(`/friends/${maya.id}/report`).expect(204);
    const [report] = listNameReports(context, 'open').items;
    return {
      ...server,
      resolveReport: (resolution) => resolveNameReport(context, report.id, resolution),
      async getShownName(path = '/friends') {
        const { items } = await rowan.getBody(path);
        return items.find(({ customerId }) => customerId === maya.id).displayName;
      },
    };
  }

  it('queues one report when it is repeated after a block', async () => {
    const { context, rowan, maya } = await startServerWithReport();
    await rowan.post(`/friends/${maya.id}/block`);

    await rowan.post(`/friends/${maya.id}/report`).expect(204);

    expect(listNameReports(context, 'open').items).toMatchObject([
      { reporterId: rowan.id, reportedCustomerId: maya.id, displayName: 'Maya' },
    ]);
  });

  it('shows the name until staff hide it', async () => {
    const { getShownName } = await startServerWithReport();

    expect(await getShownName()).toBe('Maya');
  });

  it.each(['/friends', '/leaderboard'])('replaces a hidden name in %s', async (path) => {
    const { resolveReport, getShownName } = await startServerWithReport();

    resolveReport('hidden');

    expect(await getShownName(path)).toBe('Crystal collector');
  });

  it('shows a hidden name again when staff dismiss the report', async () => {
    const { resolveReport, getShownName } = await startServerWithReport();
    resolveReport('hidden');

    resolveReport('dismissed');

    expect(await getShownName()).toBe('Maya');
  });

  it('shows a new name after the reported one was hidden', async () => {
    const { context, maya, resolveReport, getShownName } = await startServerWithReport();
    resolveReport('hidden');

    context.database
      .update(customers)
      .set({ displayName: 'May' })
      .where(eq(customers.id, maya.id))
      .run();

    expect(await getShownName()).toBe('May');
  });

  it('resolves every report of the name together', async () => {
    const { context, maya, createPlayer, resolveReport } = await startServerWithReport();
    const secondReporter = createPlayer();
    await maya.sendRequest(secondReporter);
    await secondReporter.post(`/friends/${maya.id}/report`).expect(204);

    resolveReport('hidden');

    expect(listNameReports(context, 'hidden').items).toHaveLength(2);
  });
});
