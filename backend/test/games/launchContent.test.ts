import { describe, expect, it } from 'vitest';
import { readChallengeFile } from '../../src/services/games/challenge.service.ts';
import { readCrystalFiles } from '../../src/services/guide/crystalContent.service.ts';
import { readDailyQuestionFile } from '../../src/services/games/dailyQuestion.service.ts';
import { loadLaunchContent } from '../../src/services/launchContent.service.ts';
import { readPhotoManifest } from '../../src/services/guide/photoManifest.service.ts';
import { readQuizQuestionFile } from '../../src/services/games/quizQuestion.service.ts';
import { findHealthClaim } from '../../src/utils/healthClaims.ts';
import { MAX_CRYSTAL_TARGET_COUNT } from '../../src/validators/challenge.validator.ts';
import {
  chakraSchema,
  colourSchema,
  folkloreThemeSchema,
  zodiacSignSchema,
} from '../../src/validators/crystal.validator.ts';
import { quizListSchema } from '../../src/validators/quiz.validator.ts';
import { quizKindSchema } from '../../src/validators/quizQuestion.validator.ts';
import { startTestServer } from '../support/testServer.ts';

const crystals = readCrystalFiles();
const namesByCrystalId = new Map(crystals.map(({ id, name }) => [id, name]));
const dailyQuestions = readDailyQuestionFile();
const quizQuestions = quizKindSchema.options.flatMap(readQuizQuestionFile);

/** Returns the chance that the option at `lengthRank` (0 is shortest) is correct, sharing ties. */
function getGuessProbability({ correctOption, incorrectOptions }, lengthRank) {
  const lengths = [correctOption, ...incorrectOptions].map((option) => option.length);
  const guessedLength = lengths.sort((first, second) => first - second)[lengthRank];
  const tieCount = lengths.filter((length) => length === guessedLength).length;
  return guessedLength === correctOption.length ? 1 / tieCount : 0;
}

it('has at least 90 daily questions and 150 quiz questions', () => {
  expect(dailyQuestions.length).toBeGreaterThanOrEqual(90);
  expect(quizQuestions.length).toBeGreaterThanOrEqual(150);
});

it('repeats no id, question or explanation', () => {
  const values = [
    ...dailyQuestions.flatMap(({ id, text }) => [id, text]),
    ...quizQuestions.flatMap(({ id, prompt, explanation }) => [id, prompt, explanation]),
  ];

  expect(values.filter((value, index) => values.indexOf(value) !== index)).toEqual([]);
});

it('contains no health-claim wording', () => {
  const entries = [...dailyQuestions, ...quizQuestions, ...readChallengeFile()];

  expect(entries.filter((entry) => findHealthClaim(JSON.stringify(entry)))).toEqual([]);
});

it('links every quiz question to a guide entry', () => {
  expect(quizQuestions.filter(({ crystalId }) => !namesByCrystalId.has(crystalId))).toEqual([]);
});

it.each(quizKindSchema.options)('scores under a third for guessing by length in %s', (kind) => {
  const questions = readQuizQuestionFile(kind);

  const expectedScores = [0, 1, 2, 3].map((lengthRank) =>
    questions.reduce((sum, question) => sum + getGuessProbability(question, lengthRank), 0),
  );

  expect(Math.max(...expectedScores)).toBeLessThan(questions.length / 3);
});

it('serves four full quizzes on a new server with no photos', async () => {
  const { context, guestClient } = await startTestServer();
  loadLaunchContent(context);

  const { items } = quizListSchema.parse((await guestClient.get('/quizzes')).body);

  const questionCounts = Object.fromEntries(
    items.map((quiz) => [quiz.kind, quiz.questions.length]),
  );
  expect(questionCounts).toEqual({ prize: 10, meanings: 10, photo: 10, realOrFake: 10 });
});

it.each([
  ['colours', colourSchema],
  ['chakras', chakraSchema],
  ['zodiac', zodiacSignSchema],
  ['folkloreThemes', folkloreThemeSchema],
])('has enough crystals for any challenge that filters by %s', (attribute, schema) => {
  const countMatches = (value) =>
    crystals.filter((entry) => entry[attribute].includes(value)).length;

  expect(Math.min(...schema.options.map(countMatches))).toBeGreaterThanOrEqual(
    MAX_CRYSTAL_TARGET_COUNT,
  );
});

describe('the photo quiz', () => {
  const questions = readQuizQuestionFile('photo');

  it('has the name of the pictured crystal as each answer', () => {
    expect(questions.map(({ correctOption }) => correctOption)).toEqual(
      questions.map(({ crystalId }) => namesByCrystalId.get(crystalId)),
    );
  });

  it('offers only names from the guide', () => {
    const names = new Set(namesByCrystalId.values());
    const options = questions.flatMap(({ incorrectOptions }) => incorrectOptions);

    expect(options.filter((option) => !names.has(option))).toEqual([]);
  });

  it('asks only about crystals that are in the photo manifest', () => {
    const manifest = readPhotoManifest();

    expect(questions.filter(({ crystalId }) => !manifest[crystalId])).toEqual([]);
  });
});
