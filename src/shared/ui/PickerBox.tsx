import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Keyboard, Pressable, View } from 'react-native';

import { getBoxClassName } from './FieldFrame';
import { Icon } from './Icon';
import { joinClasses } from './joinClasses';
import { Text } from './Text';

interface PickerBoxProps {
  text: string;
  isPlaceholder: boolean;
  leadingIcon?: LucideIcon;
  trailingIcon: LucideIcon;
  error?: string;
}

/** Shows the value of a field that is picked, not typed. */
export function PickerBox({
  text,
  isPlaceholder,
  leadingIcon,
  trailingIcon,
  error,
}: PickerBoxProps): ReactElement {
  return (
    <View
      aria-hidden
      className={joinClasses(getBoxClassName(error), 'gap-2.5 px-3.5 py-2')}
    >
      {leadingIcon ? <Icon icon={leadingIcon} color="primaryText" /> : null}
      <Text
        variant="input"
        color={isPlaceholder ? 'mutedForeground' : 'foreground'}
        numberOfLines={1}
        className="flex-1"
      >
        {text}
      </Text>
      <Icon icon={trailingIcon} color="mutedForeground" size={18} />
    </View>
  );
}

interface PickerButtonProps extends PickerBoxProps {
  label: string;
  onPress: () => void;
}

export function PickerButton({
  label,
  onPress,
  ...boxProps
}: PickerButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${boxProps.text}`}
      className="active:opacity-70"
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
    >
      <PickerBox {...boxProps} />
    </Pressable>
  );
}
