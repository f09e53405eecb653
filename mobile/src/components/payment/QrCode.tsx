import type { ReactNode } from "react";
// The package root also imports a CSS parser for logos, which adds 480 kB to the bundle.
import createMatrix from "react-native-qrcode-svg/src/genMatrix";
import transformMatrixIntoPath from "react-native-qrcode-svg/src/transformMatrixIntoPath";
import Svg, { Path } from "react-native-svg";

/** Black in both themes, because scanners need dark modules. The parent must be white. */
export function QrCode({ value, size }: { value: string; size: number }): ReactNode {
  const { path, cellSize } = transformMatrixIntoPath(createMatrix(value, "M"), size);
  return (
    <Svg width={size} height={size}>
      <Path d={path} stroke="black" strokeWidth={cellSize} />
    </Svg>
  );
}
