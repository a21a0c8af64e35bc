import type { ReactElement } from "react";
import { View } from "react-native-css/components";

import { getPhotoSource } from "@/api/client";
import type { Candidate } from "@/api/types";
import { Avatar } from "@/components/ui/avatar";
import { Icon } from "@/components/ui/icon";

const OPTION_ICONS = {
  yes: "thumbs-up-outline",
  no: "thumbs-down-outline",
  reopenNominations: "refresh",
} as const;

interface CandidateAvatarProps {
  candidate: Pick<Candidate, "kind" | "name" | "photoUrl">;
  size?: number;
}

export function CandidateAvatar({
  candidate,
  size = 44,
}: Readonly<CandidateAvatarProps>): ReactElement {
  if (candidate.kind === "person") {
    return <Avatar name={candidate.name} photo={getPhotoSource(candidate.photoUrl)} size={size} />;
  }

  // Yes and No share one neutral color, so that neither looks recommended.
  return (
    <View
      className="items-center justify-center rounded-full bg-neutral-fill"
      style={{ width: size, height: size }}
    >
      <Icon name={OPTION_ICONS[candidate.kind]} size={size * 0.45} color="neutral" />
    </View>
  );
}
