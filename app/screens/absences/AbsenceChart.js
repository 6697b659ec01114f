import { useState } from 'react';
import { View } from 'react-native';
import { Circle, Line, Polygon, Polyline, Rect, Svg, Text as SvgText } from 'react-native-svg';
import { useTheme } from 'tamagui';

import { CHART_HEIGHT, layOutChart } from './chartLayout';
import { describeChartSeries } from '../../domain/absences/chartSeries';
import { FONT_FAMILIES } from '../../theme/typography';

const LABEL = { fontSize: 12, fontFamily: FONT_FAMILIES.body };
const STRONG_LABEL = { ...LABEL, fontFamily: FONT_FAMILIES.strong };
const LINE = { fill: 'none', strokeLinejoin: 'round', strokeLinecap: 'round' };
const AXIS_LABEL_Y = CHART_HEIGHT - 3;

/** Plots the result of buildChartSeries against its limit. The forecast is dashed. */
export function AbsenceChart({ series }) {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={describeChartSeries(series)}
      style={{ height: CHART_HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && <Plot series={series} width={width} />}
    </View>
  );
}

function Plot({ series, width }) {
  const { accentHalo, border, danger, dangerFill, muted, primary, surface, text, warningSoft } =
    useTheme();
  const { limitY, warningY, baselineY, today, yearLabels, ...points } = layOutChart(series, width);
  return (
    <Svg aria-hidden width={width} height={CHART_HEIGHT}>
      <Rect y={limitY} width={width} height={warningY - limitY} fill={warningSoft.val} />
      <Line x2={width} y1={baselineY} y2={baselineY} stroke={border.val} />
      <Polygon points={points.area} fill={accentHalo.val} />
      <Line
        x2={width}
        y1={limitY}
        y2={limitY}
        stroke={dangerFill.val}
        strokeWidth={1.5}
        strokeDasharray={[4, 4]}
      />
      <Polyline
        {...LINE}
        points={points.forecast}
        stroke={muted.val}
        strokeWidth={1.5}
        strokeDasharray={[3, 4]}
      />
      <Polyline {...LINE} points={points.history} stroke={primary.val} strokeWidth={2.5} />
      <Circle
        cx={today.x}
        cy={today.y}
        r={5.5}
        fill={primary.val}
        stroke={surface.val}
        strokeWidth={2}
      />
      <SvgText {...STRONG_LABEL} y={limitY - 5} fill={danger.val}>
        {`${series.maxDays}-day limit`}
      </SvgText>
      {yearLabels.map(({ year, x }) => (
        <SvgText key={year} {...LABEL} x={x} y={AXIS_LABEL_Y} textAnchor="middle" fill={muted.val}>
          {year}
        </SvgText>
      ))}
      <SvgText
        {...STRONG_LABEL}
        x={today.labelX}
        y={AXIS_LABEL_Y}
        textAnchor="middle"
        fill={text.val}
      >
        Today
      </SvgText>
    </Svg>
  );
}
