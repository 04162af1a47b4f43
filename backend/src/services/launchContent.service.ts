import type { AppContext } from '../config/context.ts';
import { runTransaction } from '../config/database.ts';
import { quizKindSchema } from '../validators/quizQuestion.validator.ts';
import { loadCrystalContent, readCrystalFiles } from './guide/crystalContent.service.ts';
import { loadDailyQuestions, readDailyQuestionFile } from './games/dailyQuestion.service.ts';
import { loadQuizQuestions, readQuizQuestionFile } from './games/quizQuestion.service.ts';

/** Copies `content/` into the database. Rows that staff have edited are left unchanged. */
export function loadLaunchContent(context: AppContext): void {
  runTransaction(context.database, () => {
    loadCrystalContent(context, readCrystalFiles());
    loadDailyQuestions(context, readDailyQuestionFile());
    for (const kind of quizKindSchema.options) {
      loadQuizQuestions(context, kind, readQuizQuestionFile(kind));
    }
  });
}
