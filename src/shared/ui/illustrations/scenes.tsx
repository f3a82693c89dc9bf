import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { THEME_COLORS } from '../theme/colors';

// A scene keeps its colours in both themes; only the disc behind it changes.
const {
  primary: BLUE,
  primarySoft: LIGHT_BLUE,
  accent: PALE_BLUE,
  navy: NAVY,
  card: WHITE,
  chartYellow: YELLOW,
  chartGreen: GREEN,
  success: DARK_GREEN,
} = THEME_COLORS.light;
const GROUND = THEME_COLORS.dark.primarySoft;

function Stroke({
  d,
  color,
  width = 6,
}: {
  d: string;
  color: string;
  width?: number;
}): ReactElement {
  return (
    <Path
      d={d}
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      fill="none"
    />
  );
}

function Tick({ x, y }: { x: number; y: number }): ReactElement {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={19} fill={WHITE} />
      <Stroke d="M-9 0l6 7 12-13" color={DARK_GREEN} width={4.5} />
    </G>
  );
}

function Windows({
  xs,
  ys,
  color,
}: {
  xs: number[];
  ys: number[];
  color: string;
}): ReactElement {
  return (
    <G fill={color}>
      {ys.flatMap(y =>
        xs.map(x => (
          <Rect key={`${x},${y}`} x={x} y={y} width={12} height={12} rx={2.5} />
        )),
      )}
    </G>
  );
}

export function HomesScene(): ReactElement {
  return (
    <>
      <Rect x={46} y={24} width={31} height={16} rx={3} fill={GROUND} />
      <Rect x={30} y={37} width={80} height={129} rx={6} fill={BLUE} />
      <Windows xs={[41, 61, 81]} ys={[50, 73, 96, 119]} color={PALE_BLUE} />
      <Windows xs={[61]} ys={[73]} color={YELLOW} />
      <Rect x={56} y={143} width={23} height={23} rx={3} fill={NAVY} />
      <Rect x={102} y={70} width={68} height={96} rx={6} fill={LIGHT_BLUE} />
      <Windows xs={[119, 141]} ys={[83, 105, 127]} color={WHITE} />
      <Circle cx={178} cy={142} r={14} fill={GREEN} />
      <Stroke d="M178 147v18" color={DARK_GREEN} width={3} />
      <Stroke d="M5 167h190" color={GROUND} width={4} />
      <Tick x={158} y={43} />
    </>
  );
}

export function TasksScene(): ReactElement {
  return (
    <>
      <Rect x={48} y={28} width={104} height={134} rx={12} fill={BLUE} />
      <Rect x={57} y={40} width={86} height={113} rx={6} fill={WHITE} />
      <Rect x={80} y={20} width={40} height={24} rx={7} fill={YELLOW} />
      <Stroke d="M68 69l5 5 9-11M68 97l5 5 9-11" color={DARK_GREEN} width={4} />
      <Rect x={68} y={118} width={14} height={14} rx={4} fill={PALE_BLUE} />
      <Stroke d="M94 69h36M94 97h28M94 125h34" color={LIGHT_BLUE} />
    </>
  );
}

export function CostsScene(): ReactElement {
  return (
    <>
      <Path d="M62 28h68a6 6 0 0 1 6 6v60H56V34a6 6 0 0 1 6-6z" fill={WHITE} />
      <Stroke d="M70 45h34M70 60h52" color={LIGHT_BLUE} />
      <Rect x={36} y={74} width={122} height={80} rx={14} fill={BLUE} />
      <Rect x={118} y={99} width={46} height={30} rx={10} fill={LIGHT_BLUE} />
      <Circle cx={135} cy={114} r={6} fill={WHITE} />
      <Circle cx={156} cy={52} r={20} fill={YELLOW} />
      <Stroke
        d="M162 46c-3-4-12-3-12 2 0 6 12 2 12 8 0 5-9 6-12 2M156 40v24"
        color={NAVY}
        width={2.5}
      />
    </>
  );
}

export function QuotesScene(): ReactElement {
  return (
    <>
      <G transform="rotate(-8 70 92)">
        <Rect x={30} y={38} width={80} height={108} rx={9} fill={BLUE} />
        <Stroke d="M45 60h30M45 80h40M45 98h34" color={LIGHT_BLUE} />
      </G>
      <Rect x={86} y={46} width={82} height={112} rx={9} fill={WHITE} />
      <Stroke d="M101 68h26" color={BLUE} />
      <Stroke d="M101 88h52M101 105h42" color={LIGHT_BLUE} />
      <Rect x={119} y={126} width={37} height={16} rx={8} fill={YELLOW} />
      <Tick x={162} y={44} />
    </>
  );
}

export function VendorsScene(): ReactElement {
  return (
    <>
      <Stroke
        d="M78 70V56a8 8 0 0 1 8-8h28a8 8 0 0 1 8 8v14"
        color={LIGHT_BLUE}
        width={9}
      />
      <Rect x={36} y={68} width={128} height={80} rx={12} fill={BLUE} />
      <Stroke d="M39 100h122" color={LIGHT_BLUE} width={5} />
      <Rect x={60} y={89} width={15} height={24} rx={4} fill={YELLOW} />
      <Rect x={125} y={89} width={15} height={24} rx={4} fill={YELLOW} />
      <Tick x={160} y={48} />
    </>
  );
}

export function PhotosScene(): ReactElement {
  return (
    <>
      <Rect
        x={34}
        y={40}
        width={112}
        height={92}
        rx={10}
        fill={LIGHT_BLUE}
        transform="rotate(-9 90 86)"
      />
      <Rect x={48} y={52} width={120} height={98} rx={10} fill={WHITE} />
      <Rect x={56} y={60} width={104} height={82} rx={5} fill={PALE_BLUE} />
      <Circle cx={137} cy={81} r={10} fill={YELLOW} />
      <Path d="M100 142l29-36 31 32v4z" fill={LIGHT_BLUE} />
      <Path d="M56 142v-12l34-40 44 52z" fill={BLUE} />
    </>
  );
}

export function ChatScene(): ReactElement {
  return (
    <>
      <Path
        d="M42 38h78a14 14 0 0 1 14 14v32a14 14 0 0 1-14 14H58l-18 15V98a14 14 0 0 1-12-14V52a14 14 0 0 1 14-14z"
        fill={BLUE}
      />
      <Stroke d="M47 59h66M47 77h42" color={PALE_BLUE} />
      <Path
        d="M94 88h64a14 14 0 0 1 14 14v24a14 14 0 0 1-12 14v15l-18-15H94a14 14 0 0 1-14-14v-24a14 14 0 0 1 14-14z"
        fill={WHITE}
      />
      <Stroke d="M106 114h.1M126 114h.1M146 114h.1" color={BLUE} width={10} />
      <Path d="M160 30l6 15 15 6-15 6-6 15-6-15-15-6 15-6z" fill={YELLOW} />
    </>
  );
}

export function SearchScene(): ReactElement {
  return (
    <>
      <Rect x={44} y={32} width={92} height={118} rx={10} fill={WHITE} />
      <Stroke d="M60 54h48M60 73h30M60 92h20M60 111h22" color={LIGHT_BLUE} />
      <Stroke d="M144 126l24 24" color={YELLOW} width={13} />
      <Circle
        cx={122}
        cy={104}
        r={30}
        fill={PALE_BLUE}
        stroke={BLUE}
        strokeWidth={10}
      />
    </>
  );
}

export function ErrorScene(): ReactElement {
  return (
    <>
      <Stroke d="M62 60v94M138 60v94" color={LIGHT_BLUE} width={9} />
      <Circle cx={62} cy={52} r={10} fill={YELLOW} />
      <Circle cx={138} cy={52} r={10} fill={YELLOW} />
      <Rect x={34} y={72} width={132} height={42} rx={7} fill={BLUE} />
      <Path
        d="M44 114l24-42h17l-24 42zM80 114l24-42h17l-24 42zM116 114l24-42h17l-24 42z"
        fill={WHITE}
      />
      <Stroke d="M30 157h140" color={GROUND} width={4} />
    </>
  );
}
