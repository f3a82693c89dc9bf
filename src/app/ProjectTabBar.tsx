import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Calculator from 'lucide-react-native/icons/calculator';
import ChartGantt from 'lucide-react-native/icons/chart-gantt';
import House from 'lucide-react-native/icons/house';
import Image from 'lucide-react-native/icons/image';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Wallet from 'lucide-react-native/icons/wallet';
import { memo, type ReactElement, useContext } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { useTabPreload } from './useTabPreload';
import { Icon } from '../shared/ui/Icon';
import type { ProjectTabRoutes } from '../shared/ui/routes';
import { Text } from '../shared/ui/Text';

const TAB_ICONS: Record<keyof ProjectTabRoutes, LucideIcon> = {
  Overview: House,
  Estimate: Calculator,
  Timeline: ChartGantt,
  Tasks: ListChecks,
  Costs: Wallet,
  Photos: Image,
  Ask: MessageCircle,
};

/** Seven labels fit in this width at the default text size. */
const MIN_LABELLED_WIDTH = 360;
/** Wider than a tab on a small phone, where only the selected tab has a label. */
const LABEL_STYLE = {
  fontSize: 10,
  minWidth: 60,
  textAlign: 'center',
} as const;

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  route: Route<string>;
  isSelected: boolean;
}

const TabButton = memo(function TabButton({
  route,
  navigation,
  isSelected,
}: TabButtonProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const hasRoomForLabels = width / fontScale >= MIN_LABELLED_WIDTH;
  const color = isSelected ? 'primaryText' : 'mutedForeground';
  return (
    <Pressable
      role="tab"
      aria-label={route.name}
      aria-selected={isSelected}
      onPress={() => navigation.navigate(route.name, route.params)}
      className="min-h-14 flex-1 items-center gap-0.5 pb-1.5 pt-2 active:opacity-60"
    >
      <Icon
        icon={TAB_ICONS[route.name as keyof ProjectTabRoutes]}
        color={color}
        size={22}
      />
      {hasRoomForLabels || isSelected ? (
        <Text
          variant="caption"
          weight="semibold"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
          style={LABEL_STYLE}
        >
          {route.name}
        </Text>
      ) : null}
    </Pressable>
  );
});

export function ProjectTabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  useTabPreload(navigation);
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-card px-1.5"
      style={{ paddingBottom: insets.bottom }}
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          route={route}
          navigation={navigation}
          isSelected={index === state.index}
        />
      ))}
    </View>
  );
}
