import { buildCrystal } from '@/test/support/crystalFactory';
import { buildDraw, TEST_TODAY } from '@/test/support/gamesFactory';
import { readLaunchCrystals } from '@/test/support/launchCatalogue';
import {
  chooseDraw,
  formatCardCaption,
  getQuestionText,
  listUploadableDraws,
} from '@/utils/dailyDraw';
import { findHealthClaim } from '../../../../backend/src/utils/healthClaims';

const launchCrystals = readLaunchCrystals();

function chooseDraws(drawCount, input) {
  const previousDraws = [];
  for (let index = 0; index < drawCount; index++) {
    previousDraws.unshift(
      chooseDraw({
        seed: `day-${index}`,
        crystals: launchCrystals,
        questions: [],
        previousDraws,
        ...input,
      }),
    );
  }
  return previousDraws;
}

describe('chooseDraw', () => {
  it('repeats no crystal in 200 days', () => {
    expect(new Set(chooseDraws(200).map(({ crystalId }) => crystalId)).size).toBe(200);
  });

  it('never chooses a hazardous crystal', () => {
    const crystals = [
      buildCrystal({ name: 'Galena', hazards: [{}] }),
      buildCrystal({ name: 'Jade' }),
    ];

    const crystalIds = chooseDraws(10, { crystals }).map(({ crystalId }) => crystalId);

    expect(new Set(crystalIds)).toEqual(new Set(['jade']));
  });

  it('never chooses an inactive question', () => {
    const questions = [
      { id: 'inactive', isActive: false },
      { id: 'active', isActive: true },
    ];

    const questionIds = chooseDraws(10, { questions }).map(({ questionId }) => questionId);

    expect(new Set(questionIds)).toEqual(new Set(['active']));
  });
});

it.each([
  ['a date after today', { date: '2027-01-09', syncStatus: 'new' }],
  ['a date before 2020', { date: '1970-01-01', syncStatus: 'new' }],
  ['no changes', { syncStatus: 'synced' }],
])('does not upload a draw with %s', (_name, overrides) => {
  expect(listUploadableDraws([buildDraw(overrides)], TEST_TODAY)).toEqual([]);
});

it('shows a neutral heading for a question that is not on the device', () => {
  expect(getQuestionText('daily-001', [])).toBe('Your note for the day');
});

it('makes no health claim on any card', () => {
  expect(findHealthClaim(launchCrystals.map(formatCardCaption).join(' '))).toBeNull();
});
