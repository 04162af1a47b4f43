import express from 'express';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { createFilesField } from '../../src/admin/forms/fields.ts';
import { parseFormBody } from '../../src/admin/forms/formBody.middleware.ts';
import { parseForm } from '../../src/admin/forms/formState.ts';
import { startAdminServer } from './support/adminServer.ts';

const PHOTO = { fileName: 'géode.jpg', buffer: Buffer.from('photo') };

/** Returns a request to a route that responds with its parsed multipart form. */
function createUploadRequest() {
  const schema = z.object({ note: z.string(), photos: createFilesField(2, 1) });
  const app = express().post('/', parseFormBody, (request, response) => {
    const { input, form } = parseForm(schema, request.body);
    const fileNames = input?.photos.map((file) => file.originalname);
    response.json({ fileNames, note: form.values.note, fieldErrors: form.fieldErrors });
  });
  return supertest(app).post('/');
}

describe('a multipart form', () => {
  it('passes the CSRF check with the token among its fields', async () => {
    const { browser } = await startAdminServer();
    const csrfToken = (await browser.open('/admin/settings')).getFieldValue('csrfToken');

    const page = await browser.post(
      '/admin/sign-out',
      { photo: PHOTO, csrfToken },
      { isMultipart: true },
    );

    expect(page.heading).toBe('Sign in');
  });

  it('is refused without the CSRF token', async () => {
    const { browser } = await startAdminServer();

    const page = await browser.post('/admin/sign-out', { photo: PHOTO }, { isMultipart: true });

    expect(page.status).toBe(403);
  });

  it('delivers its files under their field name', async () => {
    const { body } = await createUploadRequest()
      .field('note', 'Front')
      .attach('photos', PHOTO.buffer, PHOTO.fileName)
      .attach('photos', PHOTO.buffer, 'back.jpg');

    expect(body.fileNames).toEqual(['géode.jpg', 'back.jpg']);
  });

  it('names an oversized file and keeps the text that follows it', async () => {
    const { body } = await createUploadRequest()
      .attach('photos', Buffer.alloc(2 * 1024 ** 2), 'large.jpg')
      .field('note', 'Front');

    expect(body).toEqual({
      note: 'Front',
      fieldErrors: { photos: 'large.jpg is over 1 MB. Choose a smaller file.' },
    });
  });

  it('reads a line break as one character', async () => {
    const { body } = await createUploadRequest().field('note', 'Front\r\nBack');

    expect(body.note).toBe('Front\nBack');
  });
});
