import { describe, expect, it } from 'vitest';
import {
  listDailyQuestions,
  loadDailyQuestions,
  MAX_DAILY_QUESTION_COUNT,
  saveDailyQuestion,
} from '../../src/services/games/dailyQuestion.service.ts';
import {
  findQuizQuestion,
  listQuizQuestions,
  loadQuizQuestions,
  saveQuizQuestion,
} from '../../src/services/games/quizQuestion.service.ts';
import { quizQuestionContentSchema } from '../../src/validators/quizQuestion.validator.ts';
import { createCrystal } from '../support/crystalFactory.ts';
import { createTestContext, startTestServer } from '../support/testServer.ts';
import { buildQuestion, createQuestions } from './support/quizFactory.ts';

describe('daily questions', () => {
  const question = { id: 'daily-001', text: 'Original?', isActive: true };

  it('lists an inactive question to a guest, for their past draws', async () => {
    const { context, guestClient } = await startTestServer();
    saveDailyQuestion(context, { ...question, isActive: false });

    const response = await guestClient.get('/daily-questions');

    expect(response.body.items).toEqual([{ ...question, isActive: false }]);
  });

  it('updates an unedited question from launch content', () => {
    const context = createTestContext();
    loadDailyQuestions(context, [question]);

    loadDailyQuestions(context, [{ ...question, text: 'Corrected?' }]);

    expect(listDailyQuestions(context)).toMatchObject([{ text: 'Corrected?' }]);
  });

  it('keeps a staff edit when launch content loads', () => {
    const context = createTestContext();
    saveDailyQuestion(context, { ...question, text: 'Edited?' });

    loadDailyQuestions(context, [question]);

    expect(listDailyQuestions(context)).toMatchObject([{ text: 'Edited?' }]);
  });

  it('refuses a new question past the limit', () => {
    const context = createTestContext();
    const ids = Array.from({ length: MAX_DAILY_QUESTION_COUNT }, (_, index) => String(index));
    loadDailyQuestions(
      context,
      ids.map((id) => ({ ...question, id })),
    );

    expect(() => saveDailyQuestion(context, question)).toThrow('Edit one instead');
  });
});

describe('quiz questions', () => {
  it('updates an unedited question from launch content', () => {
    const context = createTestContext();
    const [question] = createQuestions(context, 'prize', 1);

    loadQuizQuestions(context, 'prize', [{ ...question, prompt: 'Corrected?' }]);

    expect(findQuizQuestion(context, question.id).prompt).toBe('Corrected?');
  });

  it('keeps a staff edit when launch content loads', () => {
    const context = createTestContext();
    createCrystal(context);
    const [question] = createQuestions(context, 'prize', 1);
    saveQuizQuestion(context, 'prize', { ...question, prompt: 'Edited?' });

    loadQuizQuestions(context, 'prize', [question]);

    expect(findQuizQuestion(context, question.id).prompt).toBe('Edited?');
  });

  it('refuses a crystal that is not in the guide', () => {
    const question = buildQuestion({ crystalId: 'kryptonite' });

    expect(() => saveQuizQuestion(createTestContext(), 'photo', question)).toThrow('in the guide');
  });

  it.each([
    [{ incorrectOptions: [' purple', 'Red', 'Blue'] }, 'Every answer must be different'],
    [{ incorrectOptions: ['Red'] }, 'Give 3 wrong answers'],
    [{ correctOption: 'It cures colds' }, '“cures” reads as a health claim. Please reword it.'],
  ])('refuses %j', (changes, message) => {
    const { error } = quizQuestionContentSchema.safeParse(buildQuestion(changes));

    expect(error.issues).toMatchObject([{ message }]);
  });

  it('searches without regard to case or apostrophes', () => {
    const context = createTestContext();
    createQuestions(context, 'prize');
    loadQuizQuestions(context, 'prize', [buildQuestion({ id: 'match', prompt: 'Tiger’s eye?' })]);

    const { items } = listQuizQuestions(context, { search: "TIGER'S eye" });

    expect(items).toMatchObject([{ id: 'match' }]);
  });

  it('pages through the questions of one kind', () => {
    const context = createTestContext();
    createQuestions(context, 'photo', 51);
    createQuestions(context, 'prize');

    const { nextCursor } = listQuizQuestions(context, { kind: 'photo' });

    expect(listQuizQuestions(context, { kind: 'photo', cursor: nextCursor })).toMatchObject({
      items: [{ id: 'photo-9' }],
      nextCursor: null,
    });
  });
});
