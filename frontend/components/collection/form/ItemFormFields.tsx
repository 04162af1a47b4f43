import type { ComponentProps, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { ControlledTextField } from '@/components/ui/ControlledTextField';
import { PastDateField } from '@/components/ui/PastDateField';
import { ScrollContent } from '@/components/ui/ScrollContent';
import type { TextField } from '@/components/ui/TextField';
import { useCrystal } from '@/hooks/useCrystal';
import { useFocusedFieldScroll } from '@/hooks/useFocusedFieldScroll';
import type { ItemFormControls } from '@/hooks/useItemForm';
import type { ItemFormValues } from '@/types/collection';
import { MAX_NOTES_LENGTH } from '@/utils/collection/itemForm';
import { formatInteger } from '@/utils/counts';
import { CrystalField } from './CrystalField';
import { PhotosField } from './PhotosField';

// The iOS decimal pad has no full stop in regions that write a decimal comma.
const PRICE_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'decimal-pad';

type ItemFormFieldsProps = Pick<ItemFormControls, 'form' | 'values' | 'photoPicker'>;

export function ItemFormFields({ form, values, photoPicker }: ItemFormFieldsProps): ReactNode {
  const { control, formState, setValue, clearErrors } = form;
  const crystal = useCrystal(values.crystalId);
  const { scrollViewRef, recordFieldLayout, setFocusedField } = useFocusedFieldScroll(
    formState.submitCount,
  );
  // The limit counts code points, so an emoji is one character.
  const notesLength = [...values.notes].length;

  function changeCrystal(crystalId: string | null): void {
    setValue('crystalId', crystalId);
    clearErrors('customName');
  }

  function renderTextField(
    name: keyof ItemFormValues,
    fieldProps: ComponentProps<typeof TextField>,
  ): ReactNode {
    return (
      <View onLayout={(event) => recordFieldLayout(name, event)}>
        <ControlledTextField
          control={control}
          name={name}
          onFocus={() => setFocusedField(name)}
          {...fieldProps}
        />
      </View>
    );
  }

  return (
    <ScrollContent ref={scrollViewRef}>
      <PhotosField
        photoIds={values.photoIds}
        picker={photoPicker}
        onChange={(photoIds) => setValue('photoIds', photoIds)}
      />
      <CrystalField crystalId={values.crystalId} onChange={changeCrystal} />
      {renderTextField('customName', {
        label: 'Name',
        placeholder: crystal?.name ?? 'What do you call it?',
        autoComplete: 'off',
        enterKeyHint: 'done',
      })}
      <PastDateField
        label="Date acquired"
        value={values.acquiredOn}
        onChange={(acquiredOn) => setValue('acquiredOn', acquiredOn)}
      />
      {renderTextField('priceText', {
        label: 'Price paid (£)',
        placeholder: 'For example, 12.50',
        keyboardType: PRICE_KEYBOARD_TYPE,
        autoCorrect: false,
        enterKeyHint: 'done',
      })}
      {renderTextField('notes', {
        label: 'Notes',
        placeholder: 'Where it came from, who gave it to you, what you love about it',
        hint: `${formatInteger(notesLength)} of ${formatInteger(MAX_NOTES_LENGTH)} characters`,
        multiline: true,
      })}
    </ScrollContent>
  );
}
