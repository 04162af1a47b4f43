import { z } from 'zod';
import type { AppContext } from '../../config/context.ts';
import {
  listCrystalPhotos,
  removeCrystalPhoto,
  serializeCrystalPhoto,
} from '../../services/guide/crystalPhoto.service.ts';
import {
  moveCrystalPhotoUp,
  requireCrystalPhoto,
  updatePhotoCredit,
  uploadCrystalPhoto,
} from '../../services/guide/crystalPhotoStaff.service.ts';
import { requireCrystal } from '../../services/guide/crystalStaff.service.ts';
import { rejectHealthClaim } from '../../validators/common.validator.ts';
import { photoCreditSchema } from '../../validators/photoCredit.validator.ts';
import type { AdminRequest, AdminResponse } from '../adminTypes.ts';
import { createOptionalField } from '../forms/fields.ts';
import { createForm, type FormState } from '../forms/formState.ts';
import { createPhotosField, PHOTO_FIELDS_BY_ERROR_CODE } from '../forms/photoField.ts';
import { submitAction, submitForm, type SubmissionResult } from '../forms/submitForm.ts';
import { getCrystalPath } from './crystal.handlers.ts';

type PhotoRequest = AdminRequest<'id' | 'photoId'>;

const SHOP_CREDIT = { author: 'Fernstone', licence: 'All rights reserved' };

const { shape: creditShape } = photoCreditSchema;

const creditFormSchema = z
  .object({
    ...creditShape,
    title: creditShape.title.superRefine(rejectHealthClaim),
    sourceUrl: createOptionalField(creditShape.sourceUrl),
  })
  .pipe(photoCreditSchema);

const uploadFormSchema = z.object({ photos: createPhotosField(1, 1) }).and(creditFormSchema);

function getPhotosPath(crystalId: string): string {
  return `${getCrystalPath(crystalId)}/photos`;
}

function buildPhotosResult(
  context: AppContext,
  crystalId: string,
  message: string,
): SubmissionResult {
  const targetPath = getPhotosPath(crystalId);
  const description = `Changed the photos of ${requireCrystal(context, crystalId).name}`;
  const audit = { category: 'crystal', description, targetPath } as const;
  return { redirectPath: targetPath, message, audit };
}

function renderPhotos(response: AdminResponse, crystalId: string, refusedForm?: FormState): void {
  const { context } = response.locals;
  const crystal = requireCrystal(context, crystalId);
  const rows = listCrystalPhotos(context, crystalId);
  response.render('crystals/photos', {
    crystal,
    photos: rows.map((row) => ({ id: row.id, ...serializeCrystalPhoto(context, row) })),
    form: refusedForm ?? createForm({ ...SHOP_CREDIT, title: crystal.name }),
  });
}

function renderCredit(
  { params }: PhotoRequest,
  response: AdminResponse,
  refusedForm?: FormState,
): void {
  const { context } = response.locals;
  const row = requireCrystalPhoto(context, params.id, Number(params.photoId));
  response.render('crystals/credit', {
    crystal: requireCrystal(context, params.id),
    photo: serializeCrystalPhoto(context, row),
    form: refusedForm ?? createForm(row),
  });
}

export function handleListPhotos(request: AdminRequest<'id'>, response: AdminResponse): void {
  renderPhotos(response, request.params.id);
}

export function handleAddPhoto(
  request: AdminRequest<'id'>,
  response: AdminResponse,
): Promise<void> {
  const { context } = response.locals;
  const { id } = requireCrystal(context, request.params.id);
  return submitForm(response, {
    schema: uploadFormSchema,
    prepare: ({ photos, ...credit }) => uploadCrystalPhoto(context, id, photos[0]!.buffer, credit),
    save: () => buildPhotosResult(context, id, 'Photo added.'),
    fieldsByErrorCode: PHOTO_FIELDS_BY_ERROR_CODE,
    renderRefusal: (form) => renderPhotos(response, id, form),
  });
}

export function handleShowCredit(request: PhotoRequest, response: AdminResponse): void {
  renderCredit(request, response);
}

export function handleEditCredit(request: PhotoRequest, response: AdminResponse): Promise<void> {
  const { context } = response.locals;
  const photo = requireCrystalPhoto(context, request.params.id, Number(request.params.photoId));
  return submitForm(response, {
    schema: creditFormSchema,
    save: (credit) => {
      updatePhotoCredit(context, photo.id, credit);
      return buildPhotosResult(context, photo.crystalId, 'Credit saved.');
    },
    renderRefusal: (form) => renderCredit(request, response, form),
  });
}

export function handleMovePhotoUp({ params }: PhotoRequest, response: AdminResponse): void {
  const { context } = response.locals;
  submitAction(response, {
    redirectPath: getPhotosPath(params.id),
    save: () => {
      moveCrystalPhotoUp(context, requireCrystalPhoto(context, params.id, Number(params.photoId)));
      return buildPhotosResult(context, params.id, 'Photo moved up.');
    },
  });
}

export function handleRemovePhoto({ params }: PhotoRequest, response: AdminResponse): void {
  const { context } = response.locals;
  submitAction(response, {
    redirectPath: getPhotosPath(params.id),
    save: () => {
      const photo = requireCrystalPhoto(context, params.id, Number(params.photoId));
      removeCrystalPhoto(context, photo.id);
      return buildPhotosResult(context, params.id, 'Photo removed.');
    },
  });
}
