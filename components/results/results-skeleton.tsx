import type { ReactElement } from "react";
import { View } from "react-native-css/components";

import { Card } from "@/components/ui/card";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";

export function ResultsSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Card className="flex-row items-center gap-4">
        <View className="h-22 w-22 rounded-full border-[9px] border-track" />
        <View className="flex-1 gap-2.5">
          <SkeletonBlock className="h-4 w-1/3" />
          <SkeletonBlock className="h-3 w-4/5" />
        </View>
      </Card>
      <Card className="gap-5">
        <SkeletonBlock className="h-5 w-2/5" />
        {["w-1/2", "w-2/5", "w-1/3"].map((widthClassName) => (
          <View key={widthClassName} className="gap-2">
            <SkeletonBlock className={`h-3.5 ${widthClassName}`} />
            <SkeletonBlock className="h-2.5" />
          </View>
        ))}
      </Card>
    </Skeleton>
  );
}
