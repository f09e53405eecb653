import { getChartScale } from "@/helpers/earnings/chartScale";

it.each([
  [[0, 80_000], 10_000, 8, 0],
  [[60_000, -20_000], 10_000, 6, 2],
  [[0, -20_000], 2500, 1, 8],
])(
  "scales %j in steps of %i, %i above zero and %i below",
  (values, stepValue, positiveSectionCount, negativeSectionCount) => {
    expect(getChartScale(values)).toEqual({
      stepValue,
      positiveSectionCount,
      negativeSectionCount,
    });
  },
);
