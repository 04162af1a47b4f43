import { describe, expect, it } from 'vitest';
import { buildDraw, buildDraws } from './support/drawFactory.ts';
import { startGamesServer } from './support/gamesServer.ts';

describe('merging', () => {
  it('keeps the first crystal when two devices draw on one date', async () => {
    const { rowan } = await startGamesServer();
    await rowan.syncDraws([buildDraw({ crystalId: 'jet' })]);

    const { draws } = await rowan.syncDraws([buildDraw({ crystalId: 'ruby' })]);

    expect(draws).toMatchObject([{ crystalId: 'jet', streakAfter: 1 }]);
  });

  it('stores a later answer with the question that it answers', async () => {
    const { rowan } = await startGamesServer();
    await rowan.syncDraws([buildDraw({ questionId: 'first' })]);

    const { draws } = await rowan.syncDraws([buildDraw({ questionId: 'second', answer: 'Tea' })]);

    expect(draws).toMatchObject([{ questionId: 'second', answer: 'Tea' }]);
  });

  it.each([
    ['a newer edit', { answer: 'Coffee', answeredAt: '2027-01-08T11:00:00Z' }, 'Coffee'],
    ['a newer deletion', { answer: '', answeredAt: '2027-01-08T11:00:00Z' }, ''],
    ['an older edit', { answer: 'Coffee', answeredAt: '2027-01-08T09:00:00Z' }, 'Tea'],
    ['an unanswered copy', { answer: '' }, 'Tea'],
  ])('keeps the newest answer after %s', async (_description, changes, expectedAnswer) => {
    const { rowan } = await startGamesServer();
    await rowan.syncDraws([buildDraw({ answer: 'Tea', answeredAt: '2027-01-08T10:00:00Z' })]);

    const { draws } = await rowan.syncDraws([buildDraw(changes)]);

    expect(draws[0].answer).toBe(expectedAnswer);
  });

  it('keeps both answers when two devices answered different questions', async () => {
    const { rowan } = await startGamesServer();
    await rowan.syncDraws([buildDraw({ questionId: 'first', answer: 'Tea' })]);

    const { draws } = await rowan.syncDraws([buildDraw({ questionId: 'second', answer: 'Rain' })]);

    expect(draws).toMatchObject([{ questionId: 'first', answer: 'Tea\n\nRain' }]);
  });

  it('keeps a second answer that is a suffix of the first', async () => {
    const { rowan } = await startGamesServer();
    await rowan.syncDraws([buildDraw({ questionId: 'first', answer: 'My piano' })]);

    const { draws } = await rowan.syncDraws([buildDraw({ questionId: 'second', answer: 'no' })]);

    expect(draws).toMatchObject([{ answer: 'My piano\n\nno' }]);
  });

  it('appends the second answer once when its upload is repeated', async () => {
    const { rowan } = await startGamesServer();
    const secondDraw = buildDraw({ questionId: 'second', answer: 'Rain' });
    await rowan.syncDraws([buildDraw({ questionId: 'first', answer: 'Tea' })]);
    await rowan.syncDraws([secondDraw]);

    const { draws } = await rowan.syncDraws([secondDraw]);

    expect(draws[0].answer).toBe('Tea\n\nRain');
  });

  it('replaces an answer from a device whose clock is fast', async () => {
    const { context, rowan } = await startGamesServer();
    await rowan.syncDraws([buildDraw({ answer: 'Tea', answeredAt: '2030-01-01T00:00:00Z' })]);
    context.setNow('2027-01-08T13:00:00Z');

    const { draws } = await rowan.syncDraws([buildDraw({ answer: 'Coffee' })]);

    expect(draws[0].answer).toBe('Coffee');
  });
});

describe('validation', () => {
  it('refuses a date that has not begun in any time zone', async () => {
    const { context, rowan } = await startGamesServer();
    context.setNow('2027-01-08T09:59:59Z');

    const response = await rowan.post('/daily-draws', {
      draws: [buildDraw({ date: '2027-01-09' })],
    });

    expect(response.body.code).toBe('DRAW_DATE_IN_FUTURE');
  });

  it('accepts a date as soon as it begins at UTC+14', async () => {
    const { context, rowan } = await startGamesServer();
    context.setNow('2027-01-08T10:00:00Z');

    expect((await rowan.syncDates('2027-01-09')).streakDayCount).toBe(1);
  });

  it.each([
    { date: '2027-02-01' },
    { date: '2026-02-30' },
    { date: '1970-01-01' },
    { answer: 'x'.repeat(1001) },
  ])('stores nothing from an upload with invalid draw %#', async (changes) => {
    const { rowan } = await startGamesServer();

    await rowan.post('/daily-draws', { draws: [buildDraw(), buildDraw(changes)] }).expect(400);

    expect((await rowan.getBody('/daily-draws')).items).toEqual([]);
  });

  it('accepts 400 draws with answers of the maximum length', async () => {
    const { rowan } = await startGamesServer();
    const answer = '石'.repeat(1000);
    const draws = buildDraws('2025-12-05', '2027-01-08').map((draw) => ({ ...draw, answer }));

    expect((await rowan.syncDraws(draws)).streakDayCount).toBe(400);
  });
});

describe('listing', () => {
  it('pages through every draw, newest first', async () => {
    const { rowan } = await startGamesServer();
    const { draws } = await rowan.syncDates('2026-09-01', '2027-01-08');

    const firstPage = await rowan.getBody('/daily-draws');
    const secondPage = await rowan.getBody(`/daily-draws?cursor=${firstPage.nextCursor}`);

    expect([...firstPage.items, ...secondPage.items]).toEqual(draws.toReversed());
    expect(secondPage.nextCursor).toBeNull();
  });

  it('omits the draws of other customers', async () => {
    const { rowan, maya } = await startGamesServer();
    await maya.syncDates('2027-01-08');

    expect((await rowan.getBody('/daily-draws')).items).toEqual([]);
  });
});
