import type { ReactElement, ReactNode } from "react";
import { VariableContextProvider } from "react-native-css";

import { useColors } from "@/hooks/use-colors";

/** Supplies the current scheme's values to the color classes of global.css. */
export function ThemeScope({ children }: Readonly<{ children: ReactNode }>): ReactElement {
  const colors = useColors();
  const variables = Object.fromEntries(
    Object.entries(colors).map(([name, value]) => [`--${name}`, value]),
  );
  return <VariableContextProvider value={variables}>{children}</VariableContextProvider>;
}
