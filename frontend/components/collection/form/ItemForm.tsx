import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Notice } from '@/components/ui/Notice';
import { useItemForm } from '@/hooks/useItemForm';
import { playSuccessHaptic } from '@/services/haptics';
import { showSuccessToast } from '@/services/toast';
import type { ItemDraft } from '@/types/collection';
import { ItemFormFields } from './ItemFormFields';

interface ItemFormProps {
  draft: ItemDraft;
  isNewItem: boolean;
}

export function ItemForm({ draft, isNewItem }: ItemFormProps): ReactNode {
  const { form, values, photoPicker, guard, submitForm } = useItemForm(draft, () => {
    playSuccessHaptic();
    showSuccessToast(isNewItem ? 'Added to your collection' : 'Changes saved');
  });
  const { errors, isSubmitting } = form.formState;

  return (
    <>
      <NavigationBar title={isNewItem ? 'Add a crystal' : 'Edit crystal'} />
      <ItemFormFields form={form} values={values} photoPicker={photoPicker} />
      <ActionBar>
        {errors.root?.message !== undefined && (
          <Notice tone="danger" icon={CircleAlert} message={errors.root.message} />
        )}
        <Button
          label="Save"
          isLoading={isSubmitting}
          isDisabled={photoPicker.isAdding || guard.isClosing}
          onPress={submitForm}
        />
      </ActionBar>
      <ConfirmSheet
        isOpen={guard.isConfirmationOpen}
        title="Discard your changes?"
        message="They haven’t been saved yet."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={guard.discardChanges}
        onClose={guard.closeConfirmation}
      />
    </>
  );
}
