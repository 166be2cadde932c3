import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { usePhotoUri } from '@/hooks/photos';

interface DayPhotoProps {
  photoPath: string;
  /** Sets the size. */
  className: string;
}

/** A cropped photo, or a placeholder while the file has not synced to this device. */
export function DayPhoto({ photoPath, className }: DayPhotoProps) {
  const uri = usePhotoUri(photoPath);
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden rounded-control bg-surfaceMuted ${className}`}
    >
      {uri === null && <Icon icon={ImageOff} color="textMuted" />}
      {uri ? (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          recyclingKey={photoPath}
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
