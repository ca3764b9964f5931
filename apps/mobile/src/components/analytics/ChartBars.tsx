import Svg, { Rect } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

export const PLOT_HEIGHT = 130;

const GRID_LINE_OFFSETS = [0, PLOT_HEIGHT / 2];
const BAR_WIDTH_RATIO = 0.7;
const MAX_BAR_RADIUS = 6;
/** Keeps a day without messages visible. */
const MIN_BAR_HEIGHT = 2;

interface ChartBarsProps {
  values: number[];
  axisMaximum: number;
  selectedIndex: number;
  width: number;
}

export function ChartBars({ values, axisMaximum, selectedIndex, width }: ChartBarsProps) {
  const { colors } = useTheme();
  const slotWidth = width / values.length;
  const barWidth = slotWidth * BAR_WIDTH_RATIO;

  return (
    <Svg width="100%" height={PLOT_HEIGHT}>
      {GRID_LINE_OFFSETS.map((offset) => (
        <Rect key={offset} y={offset} width={width} height={1} fill={colors.border} />
      ))}
      {values.map((value, index) => {
        const height = Math.max(MIN_BAR_HEIGHT, (value / axisMaximum) * PLOT_HEIGHT);
        return (
          <Rect
            key={index}
            x={index * slotWidth + (slotWidth - barWidth) / 2}
            y={PLOT_HEIGHT - height}
            width={barWidth}
            height={height}
            rx={Math.min(barWidth / 2, height / 2, MAX_BAR_RADIUS)}
            fill={index === selectedIndex ? colors.chartHighlight : colors.primary}
          />
        );
      })}
    </Svg>
  );
}
