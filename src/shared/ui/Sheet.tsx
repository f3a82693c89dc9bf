import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { ConfirmOutlet } from './ConfirmProvider';
import { IconButton } from './IconButton';
import { Overlay, type OverlayProps } from './Overlay';
import { SheetSurface } from './SheetSurface';
import { Text } from './Text';

export interface SheetProps extends Pick<
  OverlayProps,
  'isOpen' | 'onClose' | 'onClosed'
> {
  title: string;
  subtitle?: string;
  /** Stays visible under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({
  title,
  subtitle,
  footer,
  children,
  ...overlayProps
}: SheetProps): ReactElement {
  return (
    <Overlay label={title} placement="bottom" {...overlayProps}>
      <SheetSurface
        onDragDown={overlayProps.onClose}
        header={
          <View className="flex-row items-center gap-2 py-1 pl-4 pr-2">
            <View className="flex-1">
              <Text
                role="heading"
                variant="heading"
                weight="bold"
                numberOfLines={2}
              >
                {title}
              </Text>
              {subtitle ? (
                <Text variant="footnote" color="mutedForeground">
                  {subtitle}
                </Text>
              ) : null}
            </View>
            <IconButton
              icon={X}
              label="Close"
              variant="muted"
              onPress={overlayProps.onClose}
            />
          </View>
        }
      >
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-3 px-4 pb-4 pt-2"
        >
          {children}
        </ScrollView>
        {footer ? (
          <View className="gap-2 border-t border-border px-4 pb-4 pt-3">
            {footer}
          </View>
        ) : null}
      </SheetSurface>
      {overlayProps.isOpen ? <ConfirmOutlet /> : null}
    </Overlay>
  );
}
