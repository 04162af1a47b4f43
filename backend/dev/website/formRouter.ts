import { Router } from 'express';
import { z } from 'zod';

/** A refusal that is shown beside one field. */
export class FieldError extends Error {
  readonly fieldName: string;

  constructor(fieldName: string, message: string) {
    super(message);
    this.fieldName = fieldName;
  }
}

/** The variables of `views/message.njk`. */
export interface MessagePage {
  title: string;
  message: string;
}

/** Serves a form at `/<view>`. A refused submission shows it again with its values and errors. */
export function createFormRouter<Values>(
  view: string,
  schema: z.ZodType<Values>,
  submitForm: (values: Values) => Promise<MessagePage>,
): Router {
  const router = Router();
  router.get(`/${view}`, (_request, response) => response.render(view));
  router.post(`/${view}`, async (request, response) => {
    const values: unknown = request.body ?? {};
    const renderErrors = (errors: object): void =>
      response.status(400).render(view, { values, errors });

    const result = schema.safeParse(values);
    if (!result.success) return renderErrors(z.flattenError(result.error).fieldErrors);
    try {
      response.render('message', { icon: 'check', ...(await submitForm(result.data)) });
    } catch (error) {
      if (!(error instanceof FieldError)) throw error;
      renderErrors({ [error.fieldName]: [error.message] });
    }
  });
  return router;
}
