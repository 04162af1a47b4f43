import type { Response } from 'express';
import type { AppContext } from '../config/context.ts';
import { readPublicImage } from '../services/media/publicImage.service.ts';
import { ApiError } from '../utils/ApiError.ts';

export async function handleGetPublicImage(
  context: AppContext,
  fileName: string,
  response: Response,
): Promise<void> {
  const image = await readPublicImage(context, fileName);
  if (!image) throw new ApiError(404, 'IMAGE_NOT_FOUND', 'We could not find that photo.');
  // The file name is a hash of the content, so the response never changes.
  response.type('webp').set('Cache-Control', 'public, max-age=31536000, immutable').send(image);
}
