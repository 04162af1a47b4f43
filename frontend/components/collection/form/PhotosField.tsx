import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { TextButton } from '@/components/ui/TextButton';
import type { PhotoPickerControls } from '@/hooks/usePhotoPicker';
import { useServices } from '@/hooks/useServices';
import { useThemeColors } from '@/hooks/useThemeColors';
import { MAX_PHOTO_COUNT } from '@/utils/collection/itemForm';
import { PhotoSourceButton } from './PhotoSourceButton';
import { PhotoTile } from './PhotoTile';

interface PhotosFieldProps {
  photoIds: string[];
  picker: PhotoPickerControls;
  onChange: (photoIds: string[]) => void;
}

export function PhotosField({ photoIds, picker, onChange }: PhotosFieldProps): ReactNode {
  const { linkOpener } = useServices();
  const colors = useThemeColors();
  const hasTiles = photoIds.length > 0 || picker.isAdding;
  const buttonProps = { isCompact: hasTiles, isDisabled: picker.isAdding };
  const coverHint = photoIds.length > 1 ? ' Tap one to make it the cover.' : '';
  const omitPhoto = (photoId: string): string[] => photoIds.filter((id) => id !== photoId);

  return (
    <FormField
      label="Photos"
      hint={`Up to ${MAX_PHOTO_COUNT} photos.${coverHint}`}
      errorMessage={picker.errorMessage ?? undefined}
    >
      {hasTiles && (
        <View className="-mx-1 -mt-1 flex-row flex-wrap">
          {photoIds.map((photoId, index) => (
            <View key={photoId} className="w-[33.3%] p-1">
              <PhotoTile
                photoId={photoId}
                index={index}
                onMakeCover={() => onChange([photoId, ...omitPhoto(photoId)])}
                onRemove={() => onChange(omitPhoto(photoId))}
              />
            </View>
          ))}
          {picker.isAdding && (
            <View className="w-[33.3%] p-1">
              <View className="aspect-square justify-center rounded-card bg-surface-muted">
                <ActivityIndicator aria-label="Adding photos" color={colors.foregroundMuted} />
              </View>
            </View>
          )}
        </View>
      )}
      {photoIds.length < MAX_PHOTO_COUNT && (
        <View className="flex-row gap-2">
          <PhotoSourceButton
            icon={Camera}
            label="Take a photo"
            onPress={() => picker.addPhotos('camera')}
            {...buttonProps}
          />
          <PhotoSourceButton
            icon={Images}
            label="Choose photos"
            onPress={() => picker.addPhotos('library')}
            {...buttonProps}
          />
        </View>
      )}
      {picker.isPermissionDenied && (
        <Notice
          tone="warning"
          icon={CameraOff}
          message="Fernstone isn’t allowed to use your camera. Allow it in Settings, or save without a photo."
          action={
            <TextButton label="Settings" color="warning" onPress={linkOpener.openSystemSettings} />
          }
        />
      )}
    </FormField>
  );
}
