import { type Ref, useRef, useState } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

import { countLeadingDoneTasks } from '../../../shared/domain/schedule/taskProgress';
import { getBandIndex } from '../domain/bands';
import type { ChartRow } from '../domain/chartModel';

/** The done rows that stay in view above the first open one. */
const CONTEXT_ROW_COUNT = 3;

interface RowScroll {
  topBandIndex: number;
  getTopRowIndex: () => number;
  scrollProps: ScrollViewProps & { ref: Ref<ScrollView> };
}

/** Tracks the vertical position, which starts at the current work. */
export function useRowScroll(rows: ChartRow[], rowHeight: number): RowScroll {
  const ref = useRef<ScrollView>(null);
  const scrollYRef = useRef(0);
  const isPositionedRef = useRef(false);
  const [topBandIndex, setTopBandIndex] = useState(0);

  function scrollToCurrentWork(): void {
    if (!isPositionedRef.current) {
      isPositionedRef.current = true;
      const doneCount = countLeadingDoneTasks(rows.map(row => row.task));
      const y = Math.max(doneCount - CONTEXT_ROW_COUNT, 0) * rowHeight;
      ref.current?.scrollTo({ y, animated: false });
    }
  }

  return {
    topBandIndex,
    getTopRowIndex: () => Math.round(scrollYRef.current / rowHeight),
    scrollProps: {
      ref,
      scrollEventThrottle: 16,
      onContentSizeChange: scrollToCurrentWork,
      onScroll: ({ nativeEvent }) => {
        scrollYRef.current = Math.max(nativeEvent.contentOffset.y, 0);
        setTopBandIndex(getBandIndex(scrollYRef.current, rowHeight));
      },
    },
  };
}
