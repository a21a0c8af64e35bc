import Bugsnag from "@bugsnag/expo";
import { waitFor } from "@testing-library/react-native";

import { getRequests, mockApi } from "@/test/mock-api";

import { createCrashReporter } from "./crash-reporter";

const API_KEY = "0123456789abcdef0123456789abcdef";
const ELECTION_ID = "11111111-1111-4111-8111-111111111111";
const CANDIDATE_ID = "22222222-2222-4222-8222-222222222222";
const BALLOT = { answers: [{ choices: [CANDIDATE_ID] }] };

// Bugsnag posts each report to the root path of its host, through the mocked `fetch`.
const REPORT_ROUTE = "POST /";

async function waitForPayload() {
  await waitFor(() => expect(getRequests(REPORT_ROUTE)).toHaveLength(1));
  return getRequests(REPORT_ROUTE)[0].body as { events: { metaData: object }[] };
}

beforeEach(() => {
  mockApi({ [REPORT_ROUTE]: {}, "POST /elections/{id}/ballot": {} });
  for (const method of ["debug", "info", "log", "warn"] as const) {
    jest.spyOn(console, method).mockImplementation();
  }
});

afterEach(() => jest.restoreAllMocks());

it("does not start Bugsnag without an API key", () => {
  const createClient = jest.spyOn(Bugsnag, "createClient");

  createCrashReporter(undefined).reportError(new Error("Submission failed"), ELECTION_ID);

  expect(createClient).not.toHaveBeenCalled();
});

it("sends the election id with a failed submission", async () => {
  createCrashReporter(API_KEY).reportError(new Error("Submission failed"), ELECTION_ID);

  const payload = await waitForPayload();

  expect(payload.events[0].metaData).toMatchObject({ election: { id: ELECTION_ID } });
});

it.each([
  ["an error's message", new Error(`Cannot send ${JSON.stringify(BALLOT)}`)],
  ["an error's properties", Object.assign(new Error("Submission failed"), BALLOT)],
  ["an error's cause", new Error("Submission failed", { cause: BALLOT })],
  ["a thrown value that is not an error", BALLOT],
])("sends no choice from %s", async (_source, error) => {
  createCrashReporter(API_KEY).reportError(error, ELECTION_ID);

  expect(JSON.stringify(await waitForPayload())).not.toContain(CANDIDATE_ID);
});

it("sends no choice from earlier console output or requests", async () => {
  const crashReporter = createCrashReporter(API_KEY);
  console.log(BALLOT);
  await fetch(`http://localhost/elections/${ELECTION_ID}/ballot?choice=${CANDIDATE_ID}`, {
    method: "POST",
  });

  crashReporter.reportError(new Error("Submission failed"), ELECTION_ID);

  expect(JSON.stringify(await waitForPayload())).not.toContain(CANDIDATE_ID);
});
