import { Image } from "expo-image";
import type { ReactNode } from "react";

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Image
      source={require("../../../assets/logo.png")}
      accessible={false}
      style={{ width: size, height: size }}
    />
  );
}
