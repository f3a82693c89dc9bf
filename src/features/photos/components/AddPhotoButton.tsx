import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '../../../shared/ui/Icon';
import { joinClasses } from '../../../shared/ui/joinClasses';
import { Text } from '../../../shared/ui/Text';

const SHAPES = {
  tile: 'flex-1 gap-1 p-1',
  row: 'min-h-14 flex-row gap-2 px-4 py-2',
};

interface AddPhotoButtonProps {
  label: string;
  shape: keyof typeof SHAPES;
  onPress: () => void;
}

export function AddPhotoButton({
  label,
  shape,
  onPress,
}: AddPhotoButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={joinClasses(
        'items-center justify-center rounded-control border border-dashed border-control/60 bg-card active:opacity-70',
        SHAPES[shape],
      )}
    >
      <Icon icon={Camera} color="primaryText" />
      <Text variant="label" color="primaryText" className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
