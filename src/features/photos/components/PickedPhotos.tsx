import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';

import { IconButton } from '../../../shared/ui/IconButton';

interface PickedPhotosProps {
  uris: string[];
  onRemove: (uri: string) => void;
}

/** Previews the photos of the form. The last one cannot be removed. */
export function PickedPhotos({
  uris,
  onRemove,
}: PickedPhotosProps): ReactElement {
  if (uris.length <= 1) {
    return (
      <View className="h-48 overflow-hidden rounded-card bg-muted">
        {uris.map(uri => (
          <Image key={uri} source={{ uri }} style={StyleSheet.absoluteFill} />
        ))}
      </View>
    );
  }
  return (
    <View className="-mx-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4"
      >
        {uris.map((uri, index) => (
          <View
            key={uri}
            className="h-32 w-32 items-end overflow-hidden rounded-card bg-muted p-1"
          >
            <Image source={{ uri }} style={StyleSheet.absoluteFill} />
            <IconButton
              icon={X}
              variant="overlay"
              label={`Remove photo ${index + 1}`}
              onPress={() => onRemove(uri)}
            />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
