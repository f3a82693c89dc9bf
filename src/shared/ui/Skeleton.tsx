import type { ReactElement } from 'react';
import { View } from 'react-native';

import { joinClasses } from './joinClasses';
import { ListCard } from './ListCard';

/** A placeholder block. `className` sets its size and its radius. */
export function Skeleton({ className }: { className: string }): ReactElement {
  return <View className={joinClasses('bg-border/70', className)} />;
}

interface SkeletonStateProps {
  hasHero?: boolean;
  rowCount?: number;
}

/** The loading state of a screen's body. */
export function SkeletonState({
  hasHero = false,
  rowCount = 4,
}: SkeletonStateProps): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-3">
      {hasHero ? <Skeleton className="h-36 rounded-card" /> : null}
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3 px-4 py-3">
            <Skeleton className="h-10 w-10 rounded-control" />
            <View className="flex-1 gap-2">
              <Skeleton className="h-3.5 w-3/5 rounded-full" />
              <Skeleton className="h-3 w-2/5 rounded-full" />
            </View>
          </View>
        ))}
      </ListCard>
    </View>
  );
}
