import { Redirect } from "expo-router";
import type { ReactNode } from "react";

import { useHomeRoute } from "@/hooks/navigation/useHomeRoute";

export function HomeRedirect(): ReactNode {
  const homeRoute = useHomeRoute();
  return <Redirect href={homeRoute} />;
}
