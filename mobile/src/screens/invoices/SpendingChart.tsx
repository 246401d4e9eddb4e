import { formatDate, formatMoney, type RouteOutput } from '@wirehand/core';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { TEXT_STYLES } from '../../theme/tokens';
import { useColors, useToneColors } from '../../theme/use-theme';

const CHART_HEIGHT = 150;

function formatAxisDollars(dollars: number): string {
  return dollars >= 1000 ? `$${Number((dollars / 1000).toFixed(1))}k` : `$${dollars}`;
}

export default function SpendingChart({
  weeks,
}: Pick<RouteOutput<'getSpending'>, 'weeks'>): ReactElement {
  const colors = useColors();
  const accent = useToneColors();
  const [width, setWidth] = useState(0);
  const description = weeks
    .map(
      ({ weekStart, totalCents }) =>
        `${formatDate(weekStart, 'MMM d')}: ${formatMoney(totalCents)}`,
    )
    .join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={`Weekly totals. ${description}`}
      style={{ height: CHART_HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <BarChart
          data={weeks.map(({ weekStart, totalCents }) => ({
            week: formatDate(weekStart, 'M/d'),
            dollars: totalCents / 100,
          }))}
          xKey="week"
          yKey="dollars"
          width={width}
          height={CHART_HEIGHT}
          barRadius={4}
          yTickCount={3}
          formatYLabel={formatAxisDollars}
          theme={{
            background: colors.card,
            plotBackground: colors.card,
            grid: colors.divider,
            axis: colors.divider,
            text: colors.secondary,
            mutedText: colors.secondary,
            series: [accent.text],
            typography: {
              fontFamily: TEXT_STYLES.caption.fontFamily,
              axisLabelSize: TEXT_STYLES.caption.fontSize,
            },
          }}
        />
      )}
    </View>
  );
}
