const SECTION_COUNT = 8;

interface ChartScale {
  stepValue: number;
  positiveSectionCount: number;
  negativeSectionCount: number;
}

/** Returns equal steps that cover all `values`, with at least one positive section. */
export function getChartScale(values: number[]): ChartScale {
  const maxValue = Math.max(0, ...values);
  const maxLoss = Math.abs(Math.min(0, ...values));
  const stepValue = Math.max(1, Math.ceil((maxValue + maxLoss) / SECTION_COUNT));
  return {
    stepValue,
    positiveSectionCount: Math.max(1, Math.ceil(maxValue / stepValue)),
    negativeSectionCount: Math.ceil(maxLoss / stepValue),
  };
}
