import type { ReactElement } from 'react';
import { Text, useWindowDimensions, View } from 'react-native';
import type { LineChartPropsType } from 'react-native-gifted-charts';
// The package's index requires a native gradient library that only its other charts use.
import { LineChart } from 'react-native-gifted-charts/dist/LineChart';
import { useCardContentWidth } from '../../hooks/useColumnWidth';
import { fonts } from '../../theme/typography';
import { createThemedStyles, usePalette } from '../../theme/useTheme';

const AXIS_WIDTH = 30;

const MIN_LABEL_WIDTH = 46;

interface TrendChartProps extends Pick<
  LineChartPropsType,
  'maxValue' | 'noOfSections' | 'yAxisLabelTexts'
> {
  /** The values in words, for screen readers. */
  description: string;
  labels: string[];
  lines: { color: string; values: number[] }[];
}

/** A line chart that fills a card. */
export function TrendChart({
  description,
  labels,
  lines,
  ...axisProps
}: TrendChartProps): ReactElement {
  const palette = usePalette();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const axisWidth = AXIS_WIDTH * fontScale;
  const width = useCardContentWidth() - axisWidth;
  const labelWidth = MIN_LABEL_WIDTH * fontScale;
  const spacing = (width - labelWidth) / Math.max(1, labels.length - 1);
  const initialSpacing = labels.length > 1 ? labelWidth / 2 : width / 2;
  const labelInterval = Math.ceil(labelWidth / spacing);
  return (
    <View accessible role="img" testID="chart" aria-label={description} style={styles.chart}>
      <LineChart
        {...axisProps}
        dataSet={lines.map(({ color, values }) => ({
          color,
          dataPointsColor: color,
          dataPointsRadius: 4,
          thickness: 2.5,
          data: values.map(value => ({ value })),
        }))}
        width={width}
        height={168}
        spacing={spacing}
        initialSpacing={initialSpacing}
        endSpacing={0}
        disableScroll
        yAxisLabelWidth={axisWidth}
        yAxisThickness={0}
        yAxisTextStyle={styles.axisText}
        xAxisColor={palette.border}
        xAxisLabelsHeight={0}
        rulesColor={palette.border}
      />
      {/* The chart's own labels are cut to the width of one step, so they are drawn here. */}
      <View>
        <Text style={styles.axisText}>{'\u00A0'}</Text>
        {labels.map(
          (label, index) =>
            (labels.length - 1 - index) % labelInterval === 0 && (
              <Text
                key={index}
                style={[
                  styles.axisText,
                  styles.label,
                  {
                    width: labelWidth,
                    left: axisWidth + initialSpacing + index * spacing - labelWidth / 2,
                  },
                ]}
              >
                {label}
              </Text>
            ),
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  chart: { overflow: 'hidden', pointerEvents: 'none' },
  axisText: { fontFamily: fonts.regular, fontSize: 12, color: palette.textMuted },
  label: { position: 'absolute', textAlign: 'center' },
}));
