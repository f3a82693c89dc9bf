import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { COLUMN_COUNT } from '../domain/buildGridRows';

/** Lays its children out in square cells. */
export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  const tiles = Children.toArray(children);
  const rowCount = Math.ceil(tiles.length / COLUMN_COUNT);
  return (
    <View className="gap-1.5">
      {Array.from({ length: rowCount }, (_row, rowIndex) => (
        <View key={rowIndex} className="flex-row gap-1.5">
          {Array.from({ length: COLUMN_COUNT }, (_cell, columnIndex) => (
            <View key={columnIndex} className="aspect-square flex-1">
              {tiles[rowIndex * COLUMN_COUNT + columnIndex]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
