import { StackActions } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { HeaderSubtitle } from './HeaderSubtitle';
import { IconButton } from './IconButton';
import { joinClasses } from './joinClasses';
import { useRootNavigation } from './routes/useRootNavigation';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  /** `large` suits the first screen of the stack, and has no back button. */
  variant?: 'back' | 'large';
  subtitle?: string;
  /** Turn it off where the subtitle must stay, as in a flow of steps. */
  shouldShowSyncStatus?: boolean;
  /** `IconButton`s at the end. */
  actions?: ReactNode;
  /** By default, the back button closes the screen, or the project if the screen is a tab. */
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  variant = 'back',
  subtitle,
  shouldShowSyncStatus = true,
  actions,
  onBack,
}: ScreenHeaderProps): ReactElement {
  const navigation = useRootNavigation();
  const isLarge = variant === 'large';
  return (
    <View
      className={joinClasses(
        'flex-row items-center gap-1 py-2',
        isLarge ? 'min-h-[68px] px-4' : 'min-h-[60px] px-1.5',
      )}
    >
      {isLarge ? null : (
        <IconButton
          icon={ChevronLeft}
          label="Back"
          onPress={onBack ?? (() => navigation.dispatch(StackActions.pop()))}
        />
      )}
      <View className="flex-1 pr-2">
        <Text
          role="heading"
          variant={isLarge ? 'title' : 'heading'}
          weight="bold"
          numberOfLines={1}
        >
          {title}
        </Text>
        <HeaderSubtitle
          subtitle={subtitle}
          shouldShowSyncStatus={shouldShowSyncStatus}
        />
      </View>
      {actions}
    </View>
  );
}
