import { memo, type ReactElement } from 'react';
import { G, Line, Path, Rect, Text as SvgText } from 'react-native-svg';

import { PlotSvg } from './PlotSvg';
import { useThemeColors } from '../../../shared/ui/theme/useThemeColors';
import { buildAxis } from '../domain/axis';
import type { ChartModel } from '../domain/chartModel';
import { clipX, getColumnsPath } from '../domain/svgPaths';
import { WEEK_TICK_WIDTH, type Extent } from '../domain/viewport';

export const AXIS_HEIGHT = 48;

const UPPER_BASELINE = 18;
const LOWER_BASELINE = 39;
const TODAY_LABEL_TOP = 26;
const TODAY_LABEL_HEIGHT = 18;

interface ChartBackdropProps {
  model: ChartModel;
  dayWidth: number;
  extent: Extent;
  height: number;
}

function TodayMarker({
  x,
  label,
  height,
}: {
  x: number;
  label: Extent;
  height: number;
}): ReactElement {
  const colors = useThemeColors();
  return (
    <G testID="today-marker">
      <Line
        x1={x}
        x2={x}
        y1={TODAY_LABEL_TOP + TODAY_LABEL_HEIGHT}
        y2={height}
        stroke={colors.primaryText}
        strokeWidth={1.5}
        strokeDasharray="4 3"
      />
      <Rect
        x={label.left}
        y={TODAY_LABEL_TOP}
        width={label.right - label.left}
        height={TODAY_LABEL_HEIGHT}
        rx={TODAY_LABEL_HEIGHT / 2}
        fill={colors.primary}
      />
      <SvgText
        x={(label.left + label.right) / 2}
        y={LOWER_BASELINE}
        textAnchor="middle"
        fontSize={11}
        fontWeight="600"
        fill={colors.primaryForeground}
      >
        Today
      </SvgText>
    </G>
  );
}

/** The date axis and what extends below it: grid, non-working days and today. */
export const ChartBackdrop = memo(function ChartBackdrop({
  model,
  dayWidth,
  extent,
  height,
}: ChartBackdropProps): ReactElement {
  const colors = useThemeColors();
  const axis = buildAxis(model, dayWidth, extent);
  const sundays = axis.sundayXs.map(left => ({ left, right: left + dayWidth }));
  const daysOff = model.nonWorkingSpans.map(({ startDay, endDay }) => ({
    left: clipX(startDay * dayWidth, extent),
    right: clipX(endDay * dayWidth, extent),
  }));
  const isCentred = dayWidth >= WEEK_TICK_WIDTH;

  return (
    <PlotSvg extent={extent} top={0} height={height}>
      <Path
        d={getColumnsPath(sundays, AXIS_HEIGHT, height)}
        fill={colors.muted}
      />
      <Path
        d={getColumnsPath(daysOff, AXIS_HEIGHT, height)}
        fill={colors.control}
        fillOpacity={0.25}
      />
      <Path
        d={axis.gridXs.map(x => `M${x} ${AXIS_HEIGHT}V${height}`).join('')}
        stroke={colors.border}
        strokeOpacity={0.7}
      />
      <G fontSize={12} fontWeight="700" fill={colors.foreground}>
        {axis.upperLabels.map(label => (
          <SvgText key={label.day} x={label.left} y={UPPER_BASELINE}>
            {label.text}
          </SvgText>
        ))}
      </G>
      <G
        fontSize={11}
        fill={colors.mutedForeground}
        textAnchor={isCentred ? 'middle' : 'start'}
      >
        {axis.lowerLabels.map(label => (
          <SvgText
            key={label.day}
            x={isCentred ? (label.left + label.right) / 2 : label.left}
            y={LOWER_BASELINE}
          >
            {label.text}
          </SvgText>
        ))}
      </G>
      {axis.today ? <TodayMarker {...axis.today} height={height} /> : null}
    </PlotSvg>
  );
});
