import { addCalendarDays } from '../../../src/utils/calendarDate.ts';

export function buildDraw(overrides = {}) {
  return {
    date: '2027-01-08',
    crystalId: 'amethyst',
    questionId: 'daily-001',
    answer: '',
    ...overrides,
  };
}

/** Returns a draw for each date from `firstDate` to `lastDate` inclusive. */
export function buildDraws(firstDate, lastDate) {
  const draws = [];
  for (let date = firstDate; date <= lastDate; date = addCalendarDays(date, 1)) {
    draws.push(buildDraw({ date }));
  }
  return draws;
}
