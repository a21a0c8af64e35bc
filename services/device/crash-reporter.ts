import Bugsnag, { type Event, type NotifiableError } from "@bugsnag/expo";

import type { CrashReporter } from "../types";

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/gi;

/** A choice is a candidate's UUID, and an error from any library may quote its input. */
function redactEvent(event: Event): void {
  for (const error of event.errors) {
    error.errorMessage = error.errorMessage.replace(UUID_PATTERN, "[id]");
  }
  // Bugsnag copies a thrown value that is not an Error, properties included, into these sections.
  event.clearMetadata("notify()");
  event.clearMetadata("ErrorUtils globalHandler");
  event.clearMetadata("promise rejection tracking");
  event.clearMetadata("error cause");
}

/** Without `apiKey`, Bugsnag is never started and nothing is sent. */
export function createCrashReporter(apiKey: string | undefined): CrashReporter {
  if (!apiKey) {
    return { reportError: () => undefined };
  }

  const client = Bugsnag.createClient({
    apiKey,
    autoTrackSessions: false,
    // Console and network breadcrumbs could hold a ballot or name the candidates that were opened.
    enabledBreadcrumbTypes: ["state"],
    onError: redactEvent,
  });

  return {
    reportError(error, electionId) {
      client.notify(error as NotifiableError, (event) => {
        if (electionId) {
          event.addMetadata("election", { id: electionId });
        }
      });
    },
  };
}
