import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '../../../shared/ui/Badge';
import { Button } from '../../../shared/ui/Button';
import { ProgressBar } from '../../../shared/ui/ProgressBar';
import { Text } from '../../../shared/ui/Text';
import type { PhotoItem } from '../domain/photoItem';
import { useRetryUploads, useUploadProgress } from '../hooks/useUpload';

function OverlayLabel({ label }: { label: string }): ReactElement {
  return (
    <View pointerEvents="none">
      <Text
        variant="caption"
        weight="semibold"
        color="primaryForeground"
        className="text-center"
      >
        {label}
      </Text>
    </View>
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
        className="absolute inset-0 items-center justify-center gap-1.5 rounded-control bg-overlay/70 p-1"
      >
        <OverlayLabel label="Not uploaded" />
        <Button
          label="Retry"
          size="small"
          onPress={() => retryUploads([photo])}
        />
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
