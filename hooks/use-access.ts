import { useMe } from "@/api/me";
import { useIsSignedIn } from "@/store/session";

type Access = "signedOut" | "needsProfile" | "granted";

/** A session whose user has not loaded yet is granted, so that the app opens offline. */
export function useAccess(): Access {
  const isSignedIn = useIsSignedIn();
  const user = useMe().data;
  if (!isSignedIn) return "signedOut";
  return user?.isProfileComplete === false ? "needsProfile" : "granted";
}
