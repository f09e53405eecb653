import type { MonthTotals } from "@meumocho/contracts";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { BarChart } from "react-native-gifted-charts";

import { Card, Text } from "@/components/ui";
import { getChartScale } from "@/helpers/earnings/chartScale";
import { useFormatter } from "@/hooks/ui/useFormatter";
import { useTheme } from "@/hooks/ui/useTheme";
import { RADII } from "@/tokens/metrics";

const PLOT_HEIGHT = 104;
const BAR_WIDTH = 26;

/** `history` ends with the month on the screen. Screen readers get the labels under the bars. */
export function EarningsChart({ history }: { history: MonthTotals[] }): ReactNode {
  const { t } = useTranslation("earnings");
  const [width, setWidth] = useState(0);

  return (
    <Card className="gap-1 px-2">
      <Text role="heading" variant="label" color="muted" className="px-2 font-medium">
        {t("chart.title")}
      </Text>
      <View
        aria-hidden
        className="pointer-events-none h-32 overflow-hidden"
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && <Bars values={history.map((totals) => totals.netCents)} width={width} />}
      </View>
      <View className="flex-row">
        {history.map((totals, index) => (
          <BarLabel key={totals.month} totals={totals} isSelected={index === history.length - 1} />
        ))}
      </View>
    </Card>
  );
}

function Bars({ values, width }: { values: number[]; width: number }): ReactNode {
  const { colors } = useTheme();
  const { stepValue, positiveSectionCount, negativeSectionCount } = getChartScale(values);
  const spacing = width / values.length - BAR_WIDTH;

  return (
    <BarChart
      data={values.map((value) => ({
        value,
        frontColor: value < 0 ? colors.danger : colors.brand,
      }))}
      width={width - spacing}
      barWidth={BAR_WIDTH}
      barBorderTopLeftRadius={RADII.control}
      barBorderTopRightRadius={RADII.control}
      spacing={spacing}
      initialSpacing={0}
      endSpacing={0}
      maxValue={stepValue * positiveSectionCount}
      stepValue={stepValue}
      stepHeight={PLOT_HEIGHT / (positiveSectionCount + negativeSectionCount)}
      noOfSections={positiveSectionCount}
      noOfSectionsBelowXAxis={negativeSectionCount}
      xAxisColor={colors.divider}
      yAxisThickness={0}
      // The hidden axis is the left margin that centres each bar over its label.
      yAxisLabelWidth={spacing / 2}
      hideYAxisText
      hideRules
      disableScroll
      disablePress
    />
  );
}

function BarLabel({ totals, isSelected }: { totals: MonthTotals; isSelected: boolean }): ReactNode {
  const { t } = useTranslation("earnings");
  const { formatDecimal, formatMoney, formatMonth, formatShortMonth } = useFormatter();
  const reais = Math.round(totals.netCents / 100);
  const thousands = formatDecimal(reais / 1000, Math.abs(reais) < 10_000 ? 1 : 0);
  const textProps = { variant: "caption", numberOfLines: 1, adjustsFontSizeToFit: true } as const;

  return (
    <View
      accessible
      aria-label={`${formatMonth(totals.month)}: ${formatMoney(totals.netCents)}`}
      className={`flex-1 items-center rounded-control py-1 ${isSelected ? "bg-brand-tint" : ""}`}
    >
      <Text {...textProps} color={isSelected ? "brand-text" : "muted"}>
        {formatShortMonth(totals.month)}
      </Text>
      <Text {...textProps} className="font-semibold">
        {Math.abs(reais) < 1000 ? reais : t("chart.thousands", { value: thousands })}
      </Text>
    </View>
  );
}
