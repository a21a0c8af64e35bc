import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ManagedElectionLoader } from "@/components/manage/managed-election-loader";
import { UpdateForm } from "@/components/manage/update-form";

export default function PostUpdateScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ManagedElectionLoader id={id}>
      {(election) => <UpdateForm election={election} />}
    </ManagedElectionLoader>
  );
}
