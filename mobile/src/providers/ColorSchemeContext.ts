import { createContext } from "react";

import type { ColorScheme } from "@/tokens/colors";

export const ColorSchemeContext = createContext<ColorScheme>("light");
