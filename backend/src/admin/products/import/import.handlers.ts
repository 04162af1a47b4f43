import { z } from 'zod';
import {
  importDelivery,
  planDeliveryImport,
  type ImportPlan,
} from '../../../services/products/deliveryImport.service.ts';
import { ApiError } from '../../../utils/ApiError.ts';
import type { AdminRequest, AdminResponse } from '../../adminTypes.ts';
import { createFilesField, type UploadedFile } from '../../forms/fields.ts';
import { createForm, parseForm, type FormState } from '../../forms/formState.ts';
import { submitForm } from '../../forms/submitForm.ts';
import { formatCount, formatNumber } from '../../rendering/filters.ts';
import { PRODUCTS_PATH } from '../productPaths.ts';
import { DELIVERY_COLUMNS } from './deliveryColumns.ts';
import { parseDeliveryFile } from './deliveryFile.ts';
import { MAX_DELIVERY_ROW_COUNT } from './deliveryTable.ts';
import { createDeliveryTemplate } from './deliveryTemplate.ts';

const MAX_FILE_MEGABYTES = 10;
const MAX_PREVIEW_ROW_COUNT = 200;

const uploadFormSchema = z.object({
  file: createFilesField(1, MAX_FILE_MEGABYTES)
    .refine((files) => files.length > 0, 'Choose a CSV file')
    .transform((files) => files[0]!),
});

/** The preview carries the file in a hidden field, so nothing is stored until staff confirm. */
const confirmationFormSchema = z.object({
  fileName: z.string().max(255),
  fileContent: z.string().transform((text) => Buffer.from(text, 'base64url')),
});

function renderUpload(response: AdminResponse, form: FormState): void {
  const locals = { form, columns: DELIVERY_COLUMNS, maxRowCount: MAX_DELIVERY_ROW_COUNT };
  response.render('products/import/upload', locals);
}

function renderPreview(response: AdminResponse, { originalname, buffer }: UploadedFile): void {
  const file = parseDeliveryFile(buffer);
  const { rows, errors, rowCounts } = planDeliveryImport(response.locals.context, file);
  const locals = { form: createForm(), fileName: originalname, columns: DELIVERY_COLUMNS };
  if (errors.length > 0) {
    return response.status(400).render('products/import/errors', {
      ...locals,
      errorCount: errors.length,
      errors: errors
        .slice(0, MAX_PREVIEW_ROW_COUNT)
        .map((error) => ({ ...error, value: file.getErrorValue(error) })),
    });
  }
  response.render('products/import/preview', {
    ...locals,
    rowCounts,
    ignoredHeadings: file.ignoredHeadings,
    fileContent: buffer.toString('base64url'),
    // Updates come first, so that the row limit hides no overwritten value behind new rows.
    rows: ['update', 'create', 'skip']
      .flatMap((action) => rows.filter((row) => row.action === action))
      .slice(0, MAX_PREVIEW_ROW_COUNT),
  });
}

function describeImport({ rowCounts }: ImportPlan): string {
  return `${formatCount(rowCounts.create, 'piece')} added, ${formatNumber(rowCounts.update)} updated`;
}

export function handleShowImport(_request: AdminRequest, response: AdminResponse): void {
  renderUpload(response, createForm());
}

export function handleDownloadTemplate(_request: AdminRequest, response: AdminResponse): void {
  const template = createDeliveryTemplate(response.locals.context.getNow());
  response.attachment('fernstone-delivery.csv').send(template);
}

export function handlePreviewImport(request: AdminRequest, response: AdminResponse): void {
  const { input, form } = parseForm(uploadFormSchema, request.body);
  if (!input) return renderUpload(response.status(400), form);
  try {
    renderPreview(response, input.file);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const fieldErrors = { file: error.message };
    renderUpload(response.status(error.status), createForm({}, { fieldErrors }));
  }
}

export function handleConfirmImport(
  _request: AdminRequest,
  response: AdminResponse,
): Promise<void> {
  return submitForm(response, {
    schema: confirmationFormSchema,
    save: ({ fileName, fileContent }) => {
      const plan = importDelivery(response.locals.context, parseDeliveryFile(fileContent));
      const description = `Imported ${fileName}: ${describeImport(plan)}`;
      const audit = { category: 'stock', description } as const;
      return { redirectPath: PRODUCTS_PATH, message: `${description}.`, audit };
    },
    renderRefusal: (form) => renderUpload(response, form),
  });
}
