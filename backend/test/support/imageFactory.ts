import sharp from 'sharp';

/** Returns a sharp pipeline for a single-colour image. */
export function buildImage({ width = 40, height = 30, background = 'purple' } = {}) {
  return sharp({ create: { width, height, channels: 3, background } });
}

export function buildJpeg(options = {}) {
  return buildImage(options).jpeg().toBuffer();
}
