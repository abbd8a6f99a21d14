import {formatPrice} from '@voltagora/domain';
import {memo, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {LineChart} from 'react-native-chart-kit/v2';
import {useTheme} from '../../context/ThemeContext';
import type {PriceSeries} from '../../features/priceHistory/priceSeries';
import {formatDate} from '../../utils/formatting';

// LineChart reserves this space around its plot even without axis labels. The last dot keeps the rest.
const UNUSED_PADDING = {top: 10, right: 13, bottom: 12, left: 10};
const CHART_THEME = {background: 'transparent', plotBackground: 'transparent'};

function formatEmptyLabel(): string {
  return '';
}

interface PriceChartProps {
  series: PriceSeries;
  height: number;
}

/** A step line of `series` as wide as its parent, with a dot at the current price. */
export const PriceChart = memo(function PriceChartView({
  series: {vertices, startMs, lowestCents, highestCents},
  height,
}: PriceChartProps): ReactNode {
  const {colors} = useTheme();
  const [width, setWidth] = useState(0);
  // The minimum keeps a change of a few cents from filling the whole height.
  const rangeCents = Math.max(highestCents - lowestCents, highestCents / 20);
  return (
    <View
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={{height}}>
      {width > 0 && (
        <View style={styles.chart}>
          <LineChart
            accessibilityLabel={`Price chart since ${formatDate(startMs)}: lowest ${formatPrice(lowestCents)}, highest ${formatPrice(highestCents)}`}
            data={vertices}
            xKey="atMs"
            series={[
              {yKey: 'priceCents', color: colors.primaryText, strokeWidth: 2},
            ]}
            width={width + UNUSED_PADDING.left + UNUSED_PADDING.right}
            height={height + UNUSED_PADDING.top + UNUSED_PADDING.bottom}
            yDomain={[lowestCents - rangeCents / 2, lowestCents + rangeCents]}
            theme={CHART_THEME}
            area
            areaFill={{fromOpacity: 0.2, toOpacity: 0.04}}
            showDots={false}
            selectedIndex={vertices.length - 1}
            activeDot={{radius: 4, fill: colors.primaryText, strokeWidth: 0}}
            labelStrategy="hide"
            formatXLabel={formatEmptyLabel}
            formatYLabel={formatEmptyLabel}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  chart: {
    position: 'absolute',
    top: -UNUSED_PADDING.top,
    left: -UNUSED_PADDING.left,
    pointerEvents: 'none',
  },
});
