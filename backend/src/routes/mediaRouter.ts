import { Router } from 'express';
import type { AppContext } from '../config/context.ts';
import { handleGetPublicImage } from '../controllers/media.controller.ts';

export function createMediaRouter(context: AppContext): Router {
  return Router().get('/:fileName', (request, response) =>
    handleGetPublicImage(context, request.params.fileName, response),
  );
}
