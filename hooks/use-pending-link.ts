import { router, usePathname } from "expo-router";
import { useEffect } from "react";

import { usePendingLinkStore } from "@/store/pending-link";

/** Remembers the election in the path while access is refused, and opens it once it is granted. */
export function usePendingLink(isGranted: boolean): void {
  const pathname = usePathname();
  const pathElectionId = /^\/elections\/([\w-]+)/.exec(pathname)?.[1];
  const pendingElectionId = usePendingLinkStore((state) => state.electionId);

  useEffect(() => {
    if (!isGranted && pathElectionId) usePendingLinkStore.setState({ electionId: pathElectionId });
  }, [isGranted, pathElectionId]);

  useEffect(() => {
    if (!isGranted || pathname !== "/" || !pendingElectionId) return;
    usePendingLinkStore.setState({ electionId: null });
    router.push(`/elections/${pendingElectionId}`);
  }, [isGranted, pathname, pendingElectionId]);
}
