import type { ReactElement } from 'react';
import Svg, { Circle, Line, Rect } from 'react-native-svg';
import { useColors } from '@/components/theme/useColors';
import { getBandBackground, getBandColor } from '@/domain/moisture/bandTones';
import type { ProfileChart } from '@/domain/readings/profileChart';

/** A chart of this size has percentages for coordinates, so it fills its parent unmeasured. */
export const PERCENT_PLOT_SIZE = { width: 100, height: 100 };

export function ProfilePlot({ chart }: { chart: ProfileChart }): ReactElement {
  const colors = useColors();
  const { zones, points } = chart;

  return (
    <Svg width="100%" height="100%">
      <Rect width="100%" height="100%" fill={colors.background} />
      {zones.map(({ band, x, width }) => (
        <Rect
          key={band}
          x={`${x}%`}
          width={`${width}%`}
          height="100%"
          fill={colors[getBandBackground(band)]}
        />
      ))}
      {points.slice(1).map(({ reading, x, y }, previousIndex) => (
        <Line
          key={reading.id}
          x1={`${points[previousIndex].x}%`}
          y1={`${points[previousIndex].y}%`}
          x2={`${x}%`}
          y2={`${y}%`}
          stroke={colors.textSecondary}
          strokeWidth={2}
        />
      ))}
      {points.map(({ reading, band, x, y }) => (
        <Circle
          key={reading.id}
          cx={`${x}%`}
          cy={`${y}%`}
          r={6}
          fill={colors[getBandColor(band)]}
          stroke={colors.surface}
          strokeWidth={2}
        />
      ))}
    </Svg>
  );
}
