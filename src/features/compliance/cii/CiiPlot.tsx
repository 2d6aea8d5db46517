import type {ReactElement} from 'react';
import Svg, {Circle, G, Line, Path, Rect, Text} from 'react-native-svg';

import {
  buildLinePath,
  type ChartDomain,
  getVerticalFraction,
  removeOverlappingLabels,
} from './chartScale';
import {CII_RATINGS, type CiiResult} from '../../../../core/cii/ciiSchemas';
import {ratingColors} from '../../../theme/colors';
import {fontFamilies} from '../../../theme/typography';
import {useTheme} from '../../../theme/useTheme';
import {formatCii} from '../../../utils/numberFormat';
import {formatMonthName} from '../../../utils/timeFormat';

export const PLOT_MARGINS = {top: 6, right: 16, bottom: 22, left: 38};
export const CHART_HEIGHT = 176;
const PLOT_HEIGHT = CHART_HEIGHT - PLOT_MARGINS.top - PLOT_MARGINS.bottom;
const LABEL_FONT_SIZE = 11;
/** Centers a label vertically on its `y`. */
const LABEL_BASELINE_OFFSET = 4;
const GRID_FRACTIONS = [0.2, 0.5, 0.8];

interface Point {
  x: number;
  y: number;
  value: number;
}

interface MarkerProps {
  point: Point;
  domain: ChartDomain;
  isSelected: boolean;
}

/** A circle, or for a value outside `domain` a triangle that points towards it. */
function Marker({point: {x, y, value}, domain, isSelected}: MarkerProps): ReactElement {
  const {colors} = useTheme();
  if (value > domain.max || value < domain.min) {
    const tipOffset = value > domain.max ? -5 : 5;
    return <Path d={`M${x} ${y + tipOffset} l6 ${-2 * tipOffset} h-12 Z`} fill={colors.text} />;
  }
  return (
    <Circle
      cx={x}
      cy={y}
      r={isSelected ? 4.5 : 3.2}
      fill={isSelected ? colors.text : colors.surface}
      stroke={colors.text}
      strokeWidth={1.8}
    />
  );
}

interface CiiPlotProps {
  cii: CiiResult;
  domain: ChartDomain;
  width: number;
  selectedMonth: number | null;
}

/** The monthly attained CII over the rating bands. Without reference data there are no bands. */
export function CiiPlot({cii, domain, width, selectedMonth}: CiiPlotProps): ReactElement {
  const {colors, isDark} = useTheme();
  const {left, top} = PLOT_MARGINS;
  const right = width - PLOT_MARGINS.right;
  const getX = (month: number): number => left + ((month - 0.5) * (right - left)) / 12;
  const getY = (value: number): number => top + getVerticalFraction(value, domain) * PLOT_HEIGHT;

  const limits = cii.requirement?.ratingLimits;
  const bands = (limits ? CII_RATINGS : []).map((rating, index) => {
    const bandTop = getY(limits?.[index] ?? domain.max);
    const height = getY(limits?.[index - 1] ?? domain.min) - bandTop;
    return {rating, top: bandTop, height, y: bandTop + height / 2};
  });
  const tickValues =
    limits ?? GRID_FRACTIONS.map(fraction => domain.min + fraction * (domain.max - domain.min));
  const ticks = tickValues.map(value => ({value, y: getY(value)}));
  const points = cii.months.map(({month, attainedCii: value}) =>
    value === null ? null : {x: getX(month), y: getY(value), value},
  );
  const labelProps = {
    fill: colors.textSecondary,
    fontFamily: fontFamilies.regular,
    fontSize: LABEL_FONT_SIZE,
  };
  const boldLabelProps = {...labelProps, fontFamily: fontFamilies.semibold};

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      {!limits && (
        <Rect x={left} y={top} width={right - left} height={PLOT_HEIGHT} fill={colors.inset} />
      )}
      {bands.map(band => (
        <Rect
          key={band.rating}
          x={left}
          y={band.top}
          width={right - left}
          height={band.height}
          fill={ratingColors[band.rating].background}
          fillOpacity={isDark ? 0.24 : 0.18}
        />
      ))}
      {ticks.map(({value, y}) => (
        <Line key={value} x1={left} x2={right} y1={y} y2={y} stroke={colors.surface} />
      ))}
      {removeOverlappingLabels(ticks, LABEL_FONT_SIZE).map(({value, y}) => (
        <Text
          key={value}
          {...labelProps}
          x={left - 6}
          y={y + LABEL_BASELINE_OFFSET}
          textAnchor="end">
          {formatCii(value)}
        </Text>
      ))}
      {removeOverlappingLabels(bands, LABEL_FONT_SIZE).map(({rating, y}) => (
        <Text key={rating} {...boldLabelProps} x={right + 7} y={y + LABEL_BASELINE_OFFSET}>
          {rating}
        </Text>
      ))}
      {cii.requiredCii !== null && (
        <Path
          d={`M${left} ${getY(cii.requiredCii)} H${right}`}
          stroke={colors.textSecondary}
          strokeDasharray="4 3"
        />
      )}
      {selectedMonth !== null && (
        <Path d={`M${getX(selectedMonth)} ${top} v${PLOT_HEIGHT}`} stroke={colors.textSecondary} />
      )}
      <Path
        d={buildLinePath(points)}
        fill="none"
        stroke={colors.text}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {points.map((point, index) => {
        const month = index + 1;
        const isSelected = month === selectedMonth;
        return (
          <G key={month}>
            {point && <Marker point={point} domain={domain} isSelected={isSelected} />}
            <Text
              {...(isSelected ? {...boldLabelProps, fill: colors.text} : labelProps)}
              x={getX(month)}
              y={CHART_HEIGHT - LABEL_BASELINE_OFFSET}
              textAnchor="middle">
              {formatMonthName(month).charAt(0)}
            </Text>
          </G>
        );
      })}
    </Svg>
  );
}
