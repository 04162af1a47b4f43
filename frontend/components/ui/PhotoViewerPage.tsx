import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import type { Photo } from '@/types/photo';
import { PhotoImage } from './PhotoImage';

interface PhotoViewerPageProps {
  photo: Photo;
}

/** Takes the aspect ratio of `photo`, because the gallery derives its pan bounds from this size. */
export function PhotoViewerPage({ photo }: PhotoViewerPageProps): ReactNode {
  const windowSize = useWindowDimensions();
  const [aspectRatio, setAspectRatio] = useState(1);
  return (
    <View style={fitContainer(aspectRatio, windowSize)}>
      <PhotoImage
        photo={photo}
        isZoomable
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      />
    </View>
  );
}
