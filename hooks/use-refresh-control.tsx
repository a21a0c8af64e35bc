import { useState, type ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import { useColors } from "@/hooks/use-colors";

export type RefreshHandler = () => Promise<unknown>;

/** Shows the spinner for a pull only, not for a refetch in the background. */
export function useRefreshControl(
  onRefresh: RefreshHandler | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.secondary}
      colors={[colors.chart]}
      progressBackgroundColor={colors.surface}
    />
  );
}
