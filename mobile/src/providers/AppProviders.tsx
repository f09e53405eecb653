import type { ReactNode } from "react";

import type { Services } from "@/services/types";

import { ServicesContext } from "./ServicesContext";

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}
