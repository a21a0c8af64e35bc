import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ActivityLog } from "@/components/manage/activity-log";

export default function ElectionActivityScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ActivityLog electionId={id} />;
}
