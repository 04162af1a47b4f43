import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { fitContainer, type Size } from 'react-native-zoom-toolkit';
import type { Photo } from '@/types/photo';
import { PhotoImage } from './PhotoImage';

interface PhotoViewerPageProps {
  photo: Photo;
  containerSize: Size<number>;
}

/** Takes the aspect ratio of `photo`, because the gallery derives its pan bounds from this size. */
export function PhotoViewerPage({ photo, containerSize }: PhotoViewerPageProps): ReactNode {
  const [aspectRatio, setAspectRatio] = useState(1);
  return (
    <View style={fitContainer(aspectRatio, containerSize)}>
      <PhotoImage
        photo={photo}
        isZoomable
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      />
    </View>
  );
}
