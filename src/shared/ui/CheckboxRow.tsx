import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { joinClasses } from './joinClasses';
import { ListRow, type ListRowProps } from './ListRow';

/** The box alone. The control around it carries the role and the state. */
export function Checkbox({ isChecked }: { isChecked: boolean }): ReactElement {
  return (
    <View
      className={joinClasses(
        'h-6 w-6 items-center justify-center rounded-[7px] border-2',
        isChecked ? 'border-primary bg-primary' : 'border-control',
      )}
    >
      {isChecked ? (
        <Icon
          icon={Check}
          color="primaryForeground"
          size={16}
          strokeWidth={3}
        />
      ) : null}
    </View>
  );
}

interface CheckboxRowProps extends Omit<ListRowProps, 'onPress' | 'role'> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({
  isChecked,
  onChange,
  trailing,
  ...props
}: CheckboxRowProps): ReactElement {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      trailing={
        <>
          {trailing}
          <Checkbox isChecked={isChecked} />
        </>
      }
      {...props}
    />
  );
}
