import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform, type ScrollView } from 'react-native';
import { ControlledTextField } from '@/components/ui/ControlledTextField';
import { PastDateField } from '@/components/ui/PastDateField';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useCrystal } from '@/hooks/useCrystal';
import type { ItemFormControls } from '@/hooks/useItemForm';
import { useKeyboardTop } from '@/hooks/useKeyboardTop';
import { MAX_NOTES_LENGTH } from '@/utils/collection/itemForm';
import { formatInteger } from '@/utils/counts';
import { CrystalField } from './CrystalField';
import { PhotosField } from './PhotosField';

// The iOS decimal pad has no full stop in regions that write a decimal comma.
const PRICE_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'decimal-pad';

type ItemFormFieldsProps = Pick<ItemFormControls, 'form' | 'values' | 'photoPicker'>;

export function ItemFormFields({ form, values, photoPicker }: ItemFormFieldsProps): ReactNode {
  const { control, setValue, clearErrors } = form;
  const crystal = useCrystal(values.crystalId);
  const scrollViewRef = useRef<ScrollView>(null);
  const keyboardTop = useKeyboardTop();
  const [lastFocusedField, setLastFocusedField] = useState<keyof typeof values>();
  // The limit counts code points, so an emoji is one character.
  const notesLength = [...values.notes].length;

  // The system reveals only the caret's line of a multi-line input, and not its counter.
  useEffect(() => {
    if (lastFocusedField === 'notes' && keyboardTop < Infinity)
      scrollViewRef.current?.scrollToEnd();
  }, [lastFocusedField, keyboardTop]);

  function changeCrystal(crystalId: string | null): void {
    setValue('crystalId', crystalId);
    clearErrors('customName');
  }

  return (
    <ScrollContent ref={scrollViewRef}>
      <PhotosField
        photoIds={values.photoIds}
        picker={photoPicker}
        onChange={(photoIds) => setValue('photoIds', photoIds)}
      />
      <CrystalField crystalId={values.crystalId} onChange={changeCrystal} />
      <ControlledTextField
        control={control}
        name="customName"
        label="Name"
        placeholder={crystal?.name ?? 'What do you call it?'}
        autoComplete="off"
        enterKeyHint="done"
        onFocus={() => setLastFocusedField('customName')}
      />
      <PastDateField
        label="Date acquired"
        value={values.acquiredOn}
        onChange={(acquiredOn) => setValue('acquiredOn', acquiredOn)}
      />
      <ControlledTextField
        control={control}
        name="priceText"
        label="Price paid (£)"
        placeholder="0.00"
        keyboardType={PRICE_KEYBOARD_TYPE}
        autoCorrect={false}
        enterKeyHint="done"
        onFocus={() => setLastFocusedField('priceText')}
      />
      <ControlledTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Where it came from, who gave it to you, what you love about it"
        hint={`${formatInteger(notesLength)} of ${formatInteger(MAX_NOTES_LENGTH)} characters`}
        multiline
        onFocus={() => setLastFocusedField('notes')}
      />
    </ScrollContent>
  );
}
