import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Circle, Line, Polygon, Polyline, Rect, Svg, Text as SvgText } from 'react-native-svg';
import { useTheme } from 'tamagui';

import { getChartHeight, layOutChart } from './chartLayout';
import { describeChartSeries } from '../../domain/absences/chartSeries';
import { FONT_FAMILIES } from '../../theme/typography';

const LINE = { fill: 'none', strokeLinejoin: 'round', strokeLinecap: 'round' };
const LABEL_GAP = 4;

/** Plots the result of buildChartSeries against its limit. The forecast is dashed. */
export function AbsenceChart({ series }) {
  const [width, setWidth] = useState(0);
  const { fontScale } = useWindowDimensions();
  const height = getChartHeight(fontScale);
  return (
    <View
      accessible
      role="img"
      aria-label={describeChartSeries(series)}
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && <Plot series={series} width={width} height={height} fontScale={fontScale} />}
    </View>
  );
}

function Plot({ series, width, height, fontScale }) {
  const { accentHalo, border, dangerFill, muted, primary, surface, warningSoft } = useTheme();
  const layout = layOutChart(series, width, fontScale);
  const { limitY, warningY, baselineY, today } = layout;
  return (
    <Svg aria-hidden width={width} height={height}>
      <Rect y={limitY} width={width} height={warningY - limitY} fill={warningSoft.val} />
      <Line x2={width} y1={baselineY} y2={baselineY} stroke={border.val} />
      <Polygon points={layout.area} fill={accentHalo.val} />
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
        points={layout.forecast}
        stroke={muted.val}
        strokeWidth={1.5}
        strokeDasharray={[3, 4]}
      />
      <Polyline {...LINE} points={layout.history} stroke={primary.val} strokeWidth={2.5} />
      <Circle
        cx={today.x}
        cy={today.y}
        r={5.5}
        fill={primary.val}
        stroke={surface.val}
        strokeWidth={2}
      />
      <Labels layout={layout} maxDays={series.maxDays} />
    </Svg>
  );
}

function Labels({ layout: { fontSize, limitY, baselineY, todayLabelX, yearLabels }, maxDays }) {
  const { danger, muted, text } = useTheme();
  const { body, strong } = FONT_FAMILIES;
  const axisProps = { fontSize, y: baselineY + LABEL_GAP + fontSize, textAnchor: 'middle' };
  return (
    <>
      <SvgText fontSize={fontSize} fontFamily={strong} y={limitY - fontSize / 2} fill={danger.val}>
        {`${maxDays}-day limit`}
      </SvgText>
      {yearLabels.map(({ year, x }) => (
        <SvgText key={year} {...axisProps} fontFamily={body} x={x} fill={muted.val}>
          {year}
        </SvgText>
      ))}
      <SvgText {...axisProps} fontFamily={strong} x={todayLabelX} fill={text.val}>
        Today
      </SvgText>
    </>
  );
}
