import { zodResolver } from '@hookform/resolvers/zod';
import isEqual from 'fast-deep-equal';
import { useEffect } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { saveCollectionItem } from '@/store/collection/collectionThunks';
import { discardDraft, saveDraft } from '@/store/collection/draftThunks';
import type { ItemDraft, ItemFields, ItemFormValues } from '@/types/collection';
import { convertToFormValues, itemFormSchema } from '@/utils/collection/itemForm';
import { describeStorageError } from '@/utils/storageError';
import { useAppDispatch } from './useAppStore';
import { usePhotoPicker, type PhotoPickerControls } from './usePhotoPicker';
import { useUnsavedChangesGuard, type UnsavedChangesGuard } from './useUnsavedChangesGuard';

export interface ItemFormControls {
  form: UseFormReturn<ItemFormValues, unknown, ItemFields>;
  values: ItemFormValues;
  photoPicker: PhotoPickerControls;
  guard: UnsavedChangesGuard;
  submitForm: () => Promise<void>;
}

/** Edits `draft`, and keeps a copy on the device until the user saves or discards it. */
export function useItemForm(draft: ItemDraft, onSaved: () => void): ItemFormControls {
  const dispatch = useAppDispatch();
  const form = useForm({ resolver: zodResolver(itemFormSchema), defaultValues: draft.values });
  const values = useWatch({ control: form.control }) as ItemFormValues;
  const photoPicker = usePhotoPicker({
    photoCount: values.photoIds.length,
    onBeforeOpen: () => dispatch(saveDraft({ ...draft, values, isPickerOpen: true })),
    onPhotoAdded: (photoId) =>
      form.setValue('photoIds', [...new Set([...form.getValues('photoIds'), photoId])]),
  });
  const isPickerOpen = photoPicker.isAdding;
  const hasUnsavedChanges =
    isPickerOpen || !isEqual(values, convertToFormValues(draft.initialFields));
  const guard = useUnsavedChangesGuard(hasUnsavedChanges);
  const isDraftNeeded = hasUnsavedChanges && !guard.isClosing;

  useEffect(() => {
    void dispatch(
      isDraftNeeded ? saveDraft({ ...draft, values, isPickerOpen }) : discardDraft(draft.itemId),
    );
  }, [dispatch, draft, values, isPickerOpen, isDraftNeeded]);

  const submitForm = form.handleSubmit(async (fields) => {
    try {
      await dispatch(saveCollectionItem(draft.itemId, draft.initialFields, fields));
      guard.closeScreen();
      onSaved();
    } catch (error) {
      form.setError('root', { message: `We couldn’t save this. ${describeStorageError(error)}` });
    }
  });

  return { form, values, photoPicker, guard, submitForm };
}
