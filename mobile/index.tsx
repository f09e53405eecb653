import { registerRootComponent } from "expo";

import { AppRoot } from "@/AppRoot";
import { deviceServices } from "@/services/deviceServices";
import { passkeys } from "@/services/passkeys";
import { dismissNotifications, pushGateway } from "@/services/pushGateway";
import type { Services } from "@/services/types";

const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, "");
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL was not set when this bundle was built");

const services: Services = {
  ...deviceServices,
  apiUrl,
  pushGateway,
  dismissNotifications,
  passkeys,
};

registerRootComponent(() => <AppRoot services={services} />);
