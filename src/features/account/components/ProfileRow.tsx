import type { ReactElement } from 'react';
import { View } from 'react-native';

import { toCalendarDate } from '../../../shared/domain/calendar/calendarDate';
import { formatMonth } from '../../../shared/domain/calendar/formatDate';
import { useUserSession } from '../../../shared/hooks/useSession';
import { Text } from '../../../shared/ui/Text';

export function ProfileRow(): ReactElement {
  const { email, createdAt } = useUserSession().user;
  const [initial] = email.toUpperCase();
  return (
    <View className="flex-row items-center gap-3 p-4">
      <View
        aria-hidden
        className="h-14 w-14 items-center justify-center rounded-full bg-primary"
      >
        <Text
          variant="figure"
          color="primaryForeground"
          allowFontScaling={false}
        >
          {initial}
        </Text>
      </View>
      <View className="flex-1">
        <Text variant="heading" selectable>
          {email}
        </Text>
        <Text variant="footnote" color="mutedForeground">
          Joined {formatMonth(toCalendarDate(new Date(createdAt)))}
        </Text>
      </View>
    </View>
  );
}
