import { Router } from 'express';
import {
  handleAddDailyQuestion,
  handleEditDailyQuestion,
  handleListDailyQuestions,
  handleShowDailyQuestion,
  handleShowNewDailyQuestion,
} from './dailyQuestion.handlers.ts';
import {
  handleDismissReport,
  handleHideName,
  handleListNameReports,
} from './nameReport.handlers.ts';
import {
  handleClearStreakPrize,
  handleSetStreakPrize,
  handleShowOverview,
  handleShowStreakPrize,
} from './overview.handlers.ts';
import {
  handleAssignPrize,
  handleListPrizes,
  handleShipPrize,
  handleShowPrize,
} from './prize.handlers.ts';
import {
  handleAddQuizQuestion,
  handleEditQuizQuestion,
  handleListQuizQuestions,
  handleShowNewQuizQuestion,
  handleShowQuizQuestion,
} from './quizQuestion.handlers.ts';
import {
  handleClearChallenge,
  handleClearWeeklyPrize,
  handleScheduleQuestion,
  handleSetChallenge,
  handleSetWeeklyPrize,
  handleShowChallenge,
  handleShowWeeklyPrize,
  handleShowWeekQuestions,
} from './week.handlers.ts';

export const gamesRouter = Router()
  .get('/games', handleShowOverview)
  .get('/games/streak-gift', handleShowStreakPrize)
  .post('/games/streak-gift', handleSetStreakPrize)
  .post('/games/streak-gift/clear', handleClearStreakPrize)
  .get('/games/weeks/:weekKey/prize', handleShowWeeklyPrize)
  .post('/games/weeks/:weekKey/prize', handleSetWeeklyPrize)
  .post('/games/weeks/:weekKey/prize/clear', handleClearWeeklyPrize)
  .get('/games/weeks/:weekKey/challenge', handleShowChallenge)
  .post('/games/weeks/:weekKey/challenge', handleSetChallenge)
  .post('/games/weeks/:weekKey/challenge/clear', handleClearChallenge)
  .get('/games/weeks/:weekKey/questions', handleShowWeekQuestions)
  .post('/games/weeks/:weekKey/questions', handleScheduleQuestion)
  .get('/games/prizes', handleListPrizes)
  .get('/games/prizes/:id', handleShowPrize)
  .post('/games/prizes/:id', handleAssignPrize)
  .post('/games/prizes/:id/ship', handleShipPrize)
  .get('/games/quiz-questions', handleListQuizQuestions)
  .get('/games/quiz-questions/new', handleShowNewQuizQuestion)
  .post('/games/quiz-questions/new', handleAddQuizQuestion)
  .get('/games/quiz-questions/:id', handleShowQuizQuestion)
  .post('/games/quiz-questions/:id', handleEditQuizQuestion)
  .get('/games/daily-questions', handleListDailyQuestions)
  .get('/games/daily-questions/new', handleShowNewDailyQuestion)
  .post('/games/daily-questions/new', handleAddDailyQuestion)
  .get('/games/daily-questions/:id', handleShowDailyQuestion)
  .post('/games/daily-questions/:id', handleEditDailyQuestion)
  .get('/games/reported-names', handleListNameReports)
  .post('/games/reported-names/:id/hide', handleHideName)
  .post('/games/reported-names/:id/dismiss', handleDismissReport);
