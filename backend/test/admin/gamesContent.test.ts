import { describe, expect, it } from 'vitest';
import {
  ensureCurrentChallenge,
  listScheduledChallenges,
} from '../../src/services/games/challenge.service.ts';
import {
  listDailyQuestions,
  loadDailyQuestions,
} from '../../src/services/games/dailyQuestion.service.ts';
import {
  findQuizQuestion,
  listQuizQuestions,
} from '../../src/services/games/quizQuestion.service.ts';
import {
  listScheduledQuizzes,
  scheduleQuiz,
} from '../../src/services/games/quizSchedule.service.ts';
import { createQuestions } from '../games/support/quizFactory.ts';
import { createCrystal } from '../support/crystalFactory.ts';
import {
  CURRENT_WEEK_KEY,
  NEXT_WEEK_KEY,
  startGamesAdminServer,
} from './support/gamesAdminServer.ts';

async function startServerWithQuestions(questionCount = 1) {
  const server = await startGamesAdminServer();
  createCrystal(server.context);
  return { ...server, questions: createQuestions(server.context, 'prize', questionCount) };
}

describe('a quiz question', () => {
  it('is added to the bank', async () => {
    const { context, submitPage } = await startServerWithQuestions(0);

    await submitPage('quiz-questions/new?quiz=photo', 'Save question', {
      prompt: 'Which stone is purple?',
      crystalId: 'amethyst',
      correctOption: 'Amethyst',
      'incorrectOptions.0': 'Jet',
      'incorrectOptions.1': 'Jade',
      'incorrectOptions.2': 'Amber',
      explanation: 'Iron colours it.',
    });

    expect(listQuizQuestions(context).items).toMatchObject([
      { kind: 'photo', incorrectOptions: ['Jet', 'Jade', 'Amber'], isActive: true },
    ]);
  });

  it('can be withdrawn', async () => {
    const { context, submitPage } = await startServerWithQuestions();

    await submitPage('quiz-questions/prize-0', 'Save question', { isActive: undefined });

    expect(findQuizQuestion(context, 'prize-0').isActive).toBe(false);
  });

  it.each([
    ['incorrectOptions.2', 'It heals', '“heals” reads as a health claim'],
    ['incorrectOptions.0', 'purple', 'Every answer must be different'],
  ])('marks %s when it is "%s"', async (name, value, expectedError) => {
    const { submitPage } = await startServerWithQuestions();

    const page = await submitPage('quiz-questions/prize-0', 'Save question', { [name]: value });

    expect(page.getFieldError(name)).toContain(expectedError);
  });

  it('is listed on a later page', async () => {
    const { browser } = await startServerWithQuestions(51);

    const page = await (await browser.open('/admin/games/quiz-questions')).followLink('Next');

    expect(page.getRows('Quiz questions')).toHaveLength(1);
  });

  it('is scheduled for a future week', async () => {
    const { context, submitPage } = await startServerWithQuestions();

    await submitPage(`weeks/${NEXT_WEEK_KEY}/questions`, 'Add Question 0?');

    expect(listScheduledQuizzes(context)).toEqual([
      { weekKey: NEXT_WEEK_KEY, kind: 'prize', questionIds: ['prize-0'] },
    ]);
  });

  it('is not scheduled in a full quiz', async () => {
    const { context, submitPage, questions } = await startServerWithQuestions(11);
    const questionIds = questions.slice(1).map(({ id }) => id);
    scheduleQuiz(context, { weekKey: NEXT_WEEK_KEY, kind: 'prize', questionIds });

    const page = await submitPage(`weeks/${NEXT_WEEK_KEY}/questions`, 'Add Question 0?');

    expect(page.message).toContain('already has 10 questions');
  });
});

describe('a daily question', () => {
  it('is listed after it is added', async () => {
    const { submitPage } = await startGamesAdminServer();

    const page = await submitPage('daily-questions/new', 'Save question', {
      text: 'What went well?',
    });

    expect(page.getRows('Daily questions')).toEqual(['What went well?']);
  });

  it('keeps its id when it is edited', async () => {
    const { context, submitPage } = await startGamesAdminServer();
    loadDailyQuestions(context, [{ id: 'q1', text: 'Why?', isActive: true }]);

    await submitPage('daily-questions/q1', 'Save question', { text: 'How?' });

    expect(listDailyQuestions(context)).toEqual([{ id: 'q1', text: 'How?', isActive: true }]);
  });
});

describe('a weekly challenge', () => {
  const values = {
    title: 'Blue week',
    description: 'Read about three blue stones.',
    'goal.targetCount': '3',
    'goal.filter': 'colours:blue',
  };

  it('stores only the fields of its goal', async () => {
    const { context, submitPage } = await startGamesAdminServer();

    await submitPage(`weeks/${CURRENT_WEEK_KEY}/challenge`, 'Save challenge', {
      ...values,
      'goal.type': 'viewCrystals',
    });

    expect(ensureCurrentChallenge(context).goal).toEqual({
      type: 'viewCrystals',
      targetCount: 3,
      filter: { attribute: 'colours', value: 'blue' },
    });
  });

  it('refuses a target that cannot be reached', async () => {
    const { submitPage } = await startGamesAdminServer();

    const page = await submitPage(`weeks/${NEXT_WEEK_KEY}/challenge`, 'Save challenge', {
      ...values,
      'goal.type': 'drawCards',
      'goal.targetCount': '8',
    });

    expect(page.getFieldError('goal.targetCount')).toBe('Enter a whole number from 1 to 7');
  });

  it('returns to the rotation', async () => {
    const { context, submitPage } = await startGamesAdminServer();
    const page = await submitPage(`weeks/${NEXT_WEEK_KEY}/challenge`, 'Save challenge', {
      ...values,
      'goal.type': 'drawCards',
    });

    await page.submit('Use a ready-made one');

    expect(listScheduledChallenges(context)).toEqual([]);
  });
});
