import type { CalendarState } from "@meumocho/contracts";
import { Fragment, type ReactNode } from "react";
import Svg, { Path } from "react-native-svg";

import { useTheme } from "@/hooks/ui/useTheme";
import type { ColorName } from "@/tokens/colors";

/** The side of the square in which each shape is drawn. */
const MARKER_SIZE = 11;

// Every command is relative, so that a leading "M" positions the shape.
const CIRCLE = "m5.5 1.9a3.6 3.6 0 0 0 0 7.2a3.6 3.6 0 0 0 0-7.2z";
const HALF_CIRCLE = "m5.5 1.9a3.6 3.6 0 0 0 0 7.2z";
const SMALL_CIRCLE = "m5.5 2.7a2.8 2.8 0 0 0 0 5.6a2.8 2.8 0 0 0 0-5.6z";
const CROSS = "m2.6 2.6l5.8 5.8m0-5.8l-5.8 5.8";
const DASH = "m3 5.5h5";

// Each state has its own shape, so that it does not depend on colour.
const MARKERS: Record<CalendarState, { color: ColorName; strokePath: string; fillPath?: string }> =
  {
    free: { color: "brand", strokePath: SMALL_CIRCLE },
    blocked: { color: "danger-text", strokePath: CROSS },
    closed: { color: "outline", strokePath: DASH },
    held: { color: "warning-text", strokePath: CIRCLE, fillPath: HALF_CIRCLE },
    booked: { color: "brand-text", strokePath: CIRCLE, fillPath: CIRCLE },
  };

interface StateMarkersProps {
  states: CalendarState[];
  size?: number;
}

/** Decorative: the text or the control around it names the states for screen readers. */
export function StateMarkers({ states, size = MARKER_SIZE }: StateMarkersProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg
      width={size * states.length}
      height={size}
      viewBox={`0 0 ${MARKER_SIZE * states.length} ${MARKER_SIZE}`}
    >
      {states.map((state, index) => {
        // The default is for a state that a newer server has added.
        const { color, strokePath, fillPath } = MARKERS[state] ?? MARKERS.closed;
        const origin = `M${index * MARKER_SIZE} 0`;
        return (
          <Fragment key={index}>
            <Path
              d={origin + strokePath}
              fill="none"
              stroke={colors[color]}
              strokeWidth={1.3}
              strokeLinecap="round"
            />
            {fillPath !== undefined && <Path d={origin + fillPath} fill={colors[color]} />}
          </Fragment>
        );
      })}
    </Svg>
  );
}
