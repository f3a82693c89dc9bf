import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../../shared/ui/Card';
import { Skeleton } from '../../../shared/ui/Skeleton';

export function FiguresSkeleton(): ReactElement {
  return (
    <View className="gap-2.5">
      <Skeleton className="h-3 w-16 rounded-full" />
      <Skeleton className="h-[22px] w-28 rounded-full" />
      <Skeleton className="h-2 rounded-full" />
    </View>
  );
}

export function RenovationCardSkeleton(): ReactElement {
  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-3">
        <Skeleton className="h-10 w-10 rounded-control" />
        <View className="flex-1 gap-2">
          <Skeleton className="h-4 w-3/5 rounded-full" />
          <Skeleton className="h-3 w-2/5 rounded-full" />
        </View>
      </View>
      <FiguresSkeleton />
    </Card>
  );
}
