import { describe, expect, it } from 'vitest';
import {
  loadQuizQuestions,
  saveQuizQuestion,
} from '../../src/services/games/quizQuestion.service.ts';
import { scheduleQuiz } from '../../src/services/games/quizSchedule.service.ts';
import { addCalendarDays } from '../../src/utils/calendarDate.ts';
import { createCrystal } from '../support/crystalFactory.ts';
import { createTestContext } from '../support/testServer.ts';
import { startGamesServer } from './support/gamesServer.ts';
import { buildQuestion, createQuestions, findCurrentQuiz } from './support/quizFactory.ts';

/** Moves the clock through `weekCount` weeks from 2027-W01, and returns their prize questions. */
function listWeeklyQuestions(context, weekCount) {
  return Array.from({ length: weekCount }).flatMap((_, weekIndex) => {
    context.setNow(addCalendarDays('2027-01-08', weekIndex * 7));
    return findCurrentQuiz(context, 'prize').questions;
  });
}

const listIds = (questions) => questions.map(({ id }) => id);

describe('rotation', () => {
  it('uses every question before it repeats one', () => {
    const context = createTestContext();
    createQuestions(context, 'prize', 30);

    expect(new Set(listIds(listWeeklyQuestions(context, 3))).size).toBe(30);
  });

  it('puts the correct option at every index', () => {
    const context = createTestContext();
    createQuestions(context, 'prize');

    const indexes = listWeeklyQuestions(context, 12).map((question) => question.correctOptionIndex);

    expect(new Set(indexes)).toEqual(new Set([0, 1, 2, 3]));
  });

  it('omits an inactive question', () => {
    const context = createTestContext();
    loadQuizQuestions(context, 'prize', [
      buildQuestion({ id: 'active' }),
      buildQuestion({ id: 'inactive', isActive: false }),
    ]);

    expect(listIds(listWeeklyQuestions(context, 1))).toEqual(['active']);
  });
});

describe('a staff edit during the week', () => {
  async function startServerWithEdit() {
    const server = await startGamesServer();
    createCrystal(server.context);
    const [question] = createQuestions(server.context, 'prize', 1);
    const originalQuizList = await server.rowan.getBody('/quizzes');
    saveQuizQuestion(server.context, 'prize', { ...question, correctOption: 'Violet' });
    return { ...server, originalQuizList };
  }

  it('does not change the open quiz', async () => {
    const { rowan, originalQuizList } = await startServerWithEdit();

    expect(await rowan.getBody('/quizzes')).toEqual(originalQuizList);
  });

  it('does not change its scoring', async () => {
    const { rowan } = await startServerWithEdit();

    expect((await rowan.playQuiz('prize', 1)).body.score).toBe(1);
  });

  it('applies from the next week', async () => {
    const { context } = await startServerWithEdit();

    expect(listWeeklyQuestions(context, 2)[1].options).toContain('Violet');
  });
});

describe('scheduling', () => {
  it('asks the chosen questions first, and fills the quiz from the rotation', () => {
    const context = createTestContext();
    createQuestions(context, 'prize', 30);
    const questionIds = ['prize-7', 'prize-3'];
    scheduleQuiz(context, { weekKey: '2027-W02', kind: 'prize', questionIds });
    context.setNow('2027-01-11T00:00:00Z');

    const askedIds = listIds(findCurrentQuiz(context, 'prize').questions);

    expect(askedIds.slice(0, 2)).toEqual(questionIds);
    expect(new Set(askedIds).size).toBe(10);
  });

  it('does not rotate a question that is scheduled for a later week', () => {
    const context = createTestContext();
    const allIds = listIds(createQuestions(context, 'prize'));
    scheduleQuiz(context, { weekKey: '2027-W02', kind: 'prize', questionIds: allIds.slice(10) });

    expect(listIds(listWeeklyQuestions(context, 1)).sort()).toEqual(allIds.slice(0, 10));
  });

  it('refuses a week that has begun', () => {
    const quiz = { weekKey: '2027-W01', kind: 'prize', questionIds: [] };

    expect(() => scheduleQuiz(createTestContext(), quiz)).toThrow('already begun');
  });

  it('refuses a practice question in the prize quiz', () => {
    const context = createTestContext();
    createQuestions(context, 'meanings', 1);
    const quiz = { weekKey: '2027-W02', kind: 'prize', questionIds: ['meanings-0'] };

    expect(() => scheduleQuiz(context, quiz)).toThrow('belong to this quiz');
  });
});
