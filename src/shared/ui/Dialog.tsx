import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { Overlay, type OverlayProps } from './Overlay';
import { Text } from './Text';

interface DialogProps extends Pick<
  OverlayProps,
  'isOpen' | 'onClose' | 'onClosed'
> {
  title: string;
  message?: string;
  /** Stacked in this order, with the main action first. */
  actions: ButtonProps[];
  children?: ReactNode;
}

/** For a question with two answers, use `useConfirm`. */
export function Dialog({
  title,
  message,
  actions,
  children,
  ...overlayProps
}: DialogProps): ReactElement {
  return (
    <Overlay label={title} placement="center" {...overlayProps}>
      <View className="max-h-[85%] w-[88%] max-w-[380px] self-center rounded-sheet border border-border bg-card">
        <ScrollView
          keyboardShouldPersistTaps="handled"
          bounces={false}
          contentContainerClassName="gap-4 p-5"
        >
          <View className="gap-2">
            <Text role="heading" variant="heading" weight="bold">
              {title}
            </Text>
            {message ? <Text color="mutedForeground">{message}</Text> : null}
          </View>
          {children}
          <View className="gap-2">
            {actions.map(action => (
              <Button key={action.label} size="small" {...action} />
            ))}
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}
