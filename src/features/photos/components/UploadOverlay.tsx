import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Badge } from '../../../shared/ui/Badge';
import { Icon } from '../../../shared/ui/Icon';
import { ProgressBar } from '../../../shared/ui/ProgressBar';
import { Text } from '../../../shared/ui/Text';
import type { PhotoItem } from '../domain/photoItem';
import { useRetryUploads, useUploadProgress } from '../hooks/useUpload';

/** A tile does not grow with the text size. */
const MAX_FONT_SCALE = 1.3;

function OverlayLabel({ label }: { label: string }): ReactElement {
  return (
    <View pointerEvents="none">
      <Text
        variant="caption"
        weight="semibold"
        color="primaryForeground"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="text-center"
      >
        {label}
      </Text>
    </View>
  );
}

function RetryButton({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label="Retry"
      onPress={() => onPress()}
      className="min-h-11 justify-center active:opacity-70"
    >
      <View className="flex-row items-center gap-1 rounded-full bg-primary px-3 py-1.5">
        <Icon icon={RotateCw} color="primaryForeground" size={14} />
        <Text
          variant="label"
          color="primaryForeground"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          Retry
        </Text>
      </View>
    </Pressable>
  );
}

/** Covers the tile of a photo that is not uploaded. Taps beside Retry reach the tile. */
export function UploadOverlay({ photo }: { photo: PhotoItem }): ReactElement {
  const progress = useUploadProgress(photo.id);
  const retryUploads = useRetryUploads();

  if (photo.failure) {
    return (
      <View
        pointerEvents="box-none"
        className="absolute inset-0 items-center justify-center rounded-control bg-overlay/70 px-1 pt-2"
      >
        <OverlayLabel label="Not uploaded" />
        <RetryButton onPress={() => retryUploads([photo])} />
      </View>
    );
  }
  return (
    <View pointerEvents="none" className="absolute inset-0">
      {progress === null ? (
        <Badge
          label="Waiting"
          tone="overlay"
          icon={CloudUpload}
          className="m-1 self-start"
        />
      ) : (
        <View className="flex-1 justify-center gap-2 rounded-control bg-overlay/70 px-2">
          <OverlayLabel label="Uploading" />
          <ProgressBar
            label="Uploading"
            fraction={progress}
            color="primaryForeground"
            size="thin"
          />
        </View>
      )}
    </View>
  );
}
