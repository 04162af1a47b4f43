import {
  addCrystal,
  requireCrystal,
  saveCrystal,
  searchCrystals,
  type CrystalFilter,
} from '../../services/guide/crystalStaff.service.ts';
import type { CrystalContent } from '../../validators/crystal.validator.ts';
import type { AdminRequest, AdminResponse } from '../adminTypes.ts';
import { createEditForm } from '../forms/editForm.ts';
import { createForm, type FormState } from '../forms/formState.ts';
import { parseFilter, parseListQuery } from '../forms/listQuery.ts';
import { submitForm } from '../forms/submitForm.ts';
import {
  countVisibleRows,
  createCrystalFormSchema,
  formatCrystalValues,
  NEW_CRYSTAL_VALUES,
} from './crystalForm.ts';
import { CRYSTAL_FIELD_OPTIONS, listCrystalOptions } from './crystalOptions.ts';

const FILTER_LABELS: Record<CrystalFilter, string> = {
  withoutPhoto: 'Needs a photo',
  edited: 'Edited by staff',
};

const FIELDS_BY_ERROR_CODE = {
  CRYSTAL_NAME_IN_USE: 'name',
  CRYSTAL_ALIAS_IN_USE: 'aliases',
  SIMILAR_CRYSTAL_REPEATED: 'similarCrystals.0.crystalId',
};

export function getCrystalPath(crystalId: string): string {
  return `/admin/crystals/${encodeURIComponent(crystalId)}`;
}

function renderEntry(response: AdminResponse, form: FormState, crystal?: CrystalContent): void {
  const linkedIds = crystal?.similarCrystals.map(({ crystalId }) => crystalId);
  response.render('crystals/entry', {
    crystal,
    form,
    options: CRYSTAL_FIELD_OPTIONS,
    crystalOptions: listCrystalOptions(response.locals.context, linkedIds),
    hazardRowCount: countVisibleRows({ ...form.values }, 'hazards'),
    similarCrystalRowCount: countVisibleRows({ ...form.values }, 'similarCrystals'),
  });
}

export function handleListCrystals(request: AdminRequest, response: AdminResponse): void {
  const filter = parseFilter(request.query.status, FILTER_LABELS);
  const page = searchCrystals(response.locals.context, parseListQuery(request), filter);
  response.render('crystals/list', { page, filter, filterLabels: FILTER_LABELS });
}

export function handleShowNewCrystal(_request: AdminRequest, response: AdminResponse): void {
  renderEntry(response, createForm(NEW_CRYSTAL_VALUES));
}

export function handleAddCrystal(_request: AdminRequest, response: AdminResponse): Promise<void> {
  return submitForm(response, {
    schema: createCrystalFormSchema(),
    save: (content) => {
      addCrystal(response.locals.context, content);
      const targetPath = getCrystalPath(content.id);
      return {
        redirectPath: `${targetPath}/photos`,
        message: `${content.name} is in the guide.`,
        audit: { category: 'crystal', description: `Added ${content.name}`, targetPath },
      };
    },
    fieldsByErrorCode: FIELDS_BY_ERROR_CODE,
    renderRefusal: (form) => renderEntry(response, form),
  });
}

export function handleShowCrystal(request: AdminRequest<'id'>, response: AdminResponse): void {
  const crystal = requireCrystal(response.locals.context, request.params.id);
  renderEntry(response, createEditForm(formatCrystalValues(crystal)), crystal);
}

export function handleEditCrystal(
  request: AdminRequest<'id'>,
  response: AdminResponse,
): Promise<void> {
  const { context } = response.locals;
  const crystal = requireCrystal(context, request.params.id);
  const targetPath = getCrystalPath(crystal.id);
  return submitForm(response, {
    schema: createCrystalFormSchema(crystal),
    storedValues: formatCrystalValues(crystal),
    save: (content) => {
      saveCrystal(context, content);
      return {
        redirectPath: targetPath,
        message: 'Entry saved. Customers get it the next time they open the app.',
        audit: { category: 'crystal', description: `Edited ${content.name}`, targetPath },
      };
    },
    fieldsByErrorCode: FIELDS_BY_ERROR_CODE,
    renderRefusal: (form) => renderEntry(response, form, crystal),
  });
}
