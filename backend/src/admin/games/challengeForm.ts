import { z } from 'zod';
import {
  challengeContentSchema,
  type ChallengeContent,
  type ChallengeGoal,
} from '../../validators/challenge.validator.ts';
import { CRYSTAL_FIELD_OPTIONS } from '../crystals/crystalOptions.ts';
import { createIntegerField } from '../forms/fields.ts';
import {
  createNestedFormSchema,
  flattenValue,
  selectFieldGroup,
  type FormValues,
} from '../forms/nestedFields.ts';
import { listLabelledOptions } from '../forms/selectOptions.ts';
import { PRACTICE_QUIZ_LABELS } from './quizLabels.ts';

const GOAL_LABELS: Record<ChallengeGoal['type'], string> = {
  viewCrystals: 'Read about stones in the guide',
  drawCards: 'Draw daily cards',
  answerDailyQuestions: 'Answer daily questions',
  addCollectionItems: 'Add to their collection',
  addWishlistItems: 'Add to their wishlist',
  finishQuizzes: 'Finish different quizzes',
  scoreQuiz: 'Get right answers in a practice quiz',
};

const FILTER_ATTRIBUTES = [
  ['colours', 'Colour'],
  ['chakras', 'Chakra'],
  ['zodiac', 'Star sign'],
  ['folkloreThemes', 'Theme'],
] as const;

/** The choices for each field of a goal. A filter's value is "attribute:value". */
export const GOAL_FIELD_OPTIONS = {
  type: listLabelledOptions(GOAL_LABELS),
  quizKind: listLabelledOptions(PRACTICE_QUIZ_LABELS),
  filter: FILTER_ATTRIBUTES.flatMap(([attribute, attributeLabel]) =>
    CRYSTAL_FIELD_OPTIONS[attribute].map(({ value, label }) => ({
      value: `${attribute}:${value}`,
      label: `${attributeLabel}: ${label}`,
    })),
  ),
};

const goalFieldsSchema: z.ZodType = z.looseObject({
  targetCount: createIntegerField(z.int()),
  filter: z.string().transform((text) => {
    const [attribute, value] = text.split(':');
    return { attribute, value };
  }),
});

const { shape } = challengeContentSchema;

export const challengeFormSchema = createNestedFormSchema<ChallengeContent>(
  (values) => ({ goal: selectFieldGroup(values, 'goal') }),
  z.object({ ...shape, goal: goalFieldsSchema.pipe(shape.goal) }),
);

export function formatChallengeValues({ title, description, goal }: ChallengeContent): FormValues {
  const filter = 'filter' in goal ? `${goal.filter.attribute}:${goal.filter.value}` : '';
  return { title, description, ...flattenValue('goal', goal), 'goal.filter': filter };
}
