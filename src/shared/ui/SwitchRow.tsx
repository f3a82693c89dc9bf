import type { ReactElement } from 'react';
import { View } from 'react-native';

import { joinClasses } from './joinClasses';
import { ListRow, type ListRowProps } from './ListRow';

export interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'leading' | 'isDisabled'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A row of a `ListCard`. The whole row is the switch. */
export function SwitchRow({
  isOn,
  onChange,
  ...props
}: SwitchRowProps): ReactElement {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      accessibilityLabel={props.title}
      onPress={() => onChange(!isOn)}
      trailing={
        <View
          className={joinClasses(
            'w-[50px] rounded-full p-0.5',
            isOn ? 'items-end bg-primary' : 'items-start bg-control',
          )}
        >
          <View className="h-[26px] w-[26px] rounded-full bg-primary-foreground" />
        </View>
      }
      {...props}
    />
  );
}
