import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import {
  ChatScene,
  CostsScene,
  ErrorScene,
  HomesScene,
  PhotosScene,
  QuotesScene,
  SearchScene,
  TasksScene,
  VendorsScene,
} from './scenes';
import { useThemeColors } from '../theme/useThemeColors';

const VIEW_BOX = { width: 200, height: 184 };

const SCENES = {
  homes: HomesScene,
  tasks: TasksScene,
  costs: CostsScene,
  quotes: QuotesScene,
  vendors: VendorsScene,
  photos: PhotosScene,
  chat: ChatScene,
  search: SearchScene,
  error: ErrorScene,
};

export type IllustrationName = keyof typeof SCENES;

interface IllustrationProps {
  name: IllustrationName;
  width?: number;
}

export function Illustration({
  name,
  width = VIEW_BOX.width,
}: IllustrationProps): ReactElement {
  const colors = useThemeColors();
  const Scene = SCENES[name];
  return (
    <View aria-hidden className="items-center">
      <Svg
        width={width}
        height={(width * VIEW_BOX.height) / VIEW_BOX.width}
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
      >
        <Circle cx={100} cy={92} r={90} fill={colors.accent} />
        <Scene />
      </Svg>
    </View>
  );
}
