import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as Clipboard from "expo-clipboard";
import * as Haptics from "expo-haptics";

import { useConnectionStore } from "@/store/connection";
import {
  CODE_SENT,
  failWithNetworkError,
  getRequests,
  mockApi,
  respondWithError,
  services,
} from "@/test";
import {
  BALLOT_ROUTE,
  mockStoredBallot,
  openBallot,
  pressControl,
  RECEIPT_CODE,
} from "@/test/ballot";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(),
}));

function respondAlreadyVoted() {
  mockStoredBallot();
  return respondWithError(409, {
    code: "already_voted",
    message: "Already voted",
    receiptCode: RECEIPT_CODE,
  })();
}

function getStoredDrafts() {
  return services.encryptedStorage.getItem("ballot-drafts");
}

beforeEach(async () => {
  mockApi({ "POST /confirmation/code": CODE_SENT, "POST /confirmation/verify": null });
  await openBallot();
  await pressControl("Amara", "radio");
  await pressControl("Review");
  await screen.findByText("Confirm with an e-mailed code instead");
});

it("shows the receipt code after a biometric confirmation", async () => {
  await pressControl("Submit ballot");

  expect(await screen.findByText("7KQ4 M9XD")).toBeOnTheScreen();
  expect(services.biometrics.authenticate).toHaveBeenCalledTimes(1);
});

it("plays the success haptic once the ballot is stored", async () => {
  await pressControl("Submit ballot");

  await screen.findByText("You voted");
  expect(Haptics.notificationAsync).toHaveBeenLastCalledWith("success");
});

it("copies the receipt code", async () => {
  await pressControl("Submit ballot");

  await pressControl("Copy receipt code");

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith(RECEIPT_CODE);
});

it("shows the server's message when it refuses the ballot", async () => {
  const message = "Voting has closed.";
  mockApi({ [BALLOT_ROUTE]: respondWithError(409, { code: "election_closed", message }) });

  await pressControl("Submit ballot");

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it("erases the draft once the ballot is stored", async () => {
  await pressControl("Submit ballot");

  await screen.findByText("You voted");
  expect(getStoredDrafts()).not.toContain("id-Amara");
});

it("sends nothing when the biometric prompt is cancelled", async () => {
  services.biometrics.authenticate.mockResolvedValue("cancelled");

  await pressControl("Submit ballot");

  await waitFor(() => expect(services.biometrics.authenticate).toHaveBeenCalled());
  await screen.findByRole("button", { name: "Submit ballot", disabled: false });
  expect(getRequests(BALLOT_ROUTE)).toEqual([]);
});

it("asks for an e-mailed code when biometrics fail", async () => {
  services.biometrics.authenticate.mockResolvedValue("failed");

  await pressControl("Submit ballot");

  expect(await screen.findByLabelText("6-digit code")).toBeOnTheScreen();
});

it("sends nothing when the e-mailed code is wrong", async () => {
  mockApi({
    "POST /confirmation/verify": respondWithError(422, {
      code: "wrong_code",
      message: "Wrong code.",
    }),
  });
  await pressControl("Confirm with an e-mailed code instead");

  fireEvent.changeText(await screen.findByLabelText("6-digit code"), "000000");
  await pressControl("Confirm and submit");

  await screen.findByText("Wrong code.");
  expect(getRequests(BALLOT_ROUTE)).toEqual([]);
});

it("still submits by biometrics while mail is unavailable", async () => {
  mockApi({
    "POST /confirmation/code": respondWithError(503, {
      code: "mail_unavailable",
      message: "No mail.",
    }),
  });
  await pressControl("Confirm with an e-mailed code instead");
  await screen.findByText("No mail.");

  await pressControl("Submit ballot");

  expect(await screen.findByText("You voted")).toBeOnTheScreen();
});

it("blocks submitting without a network", () => {
  act(() => useConnectionStore.setState({ hasNetwork: false }));

  expect(screen.getByText("You need a connection to vote.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Submit ballot" })).toBeDisabled();
});

it("shows the receipt when a retry finds the unanswered attempt stored", async () => {
  mockApi({ [BALLOT_ROUTE]: failWithNetworkError });
  await pressControl("Submit ballot");
  await screen.findByText(/^We couldn't confirm your ballot/);
  mockApi({ [BALLOT_ROUTE]: respondAlreadyVoted });

  await pressControl("Submit ballot");

  expect(await screen.findByText(/^Your earlier attempt reached us/)).toBeOnTheScreen();
});

it("shows the receipt without a retry when the election reports the unanswered attempt", async () => {
  mockApi({
    [BALLOT_ROUTE]: () => {
      mockStoredBallot();
      failWithNetworkError();
    },
  });

  await pressControl("Submit ballot");

  expect(await screen.findByText("7KQ4 M9XD")).toBeOnTheScreen();
});

it("says Already voted when the stored ballot came from another phone", async () => {
  mockApi({ [BALLOT_ROUTE]: respondAlreadyVoted });

  await pressControl("Submit ballot");

  expect(await screen.findByRole("heading", { name: "Already voted" })).toBeOnTheScreen();
});

it("reports a failed submission with the election id and no choice", async () => {
  const body = { code: "invalid_ballot", message: "Amara (id-Amara) is not on this ballot." };
  mockApi({ [BALLOT_ROUTE]: respondWithError(422, body) });

  await pressControl("Submit ballot");

  await screen.findByText(body.message);
  expect(services.crashReporter.reportError.mock.calls).toEqual([
    [new Error("Ballot submission failed with code invalid_ballot."), "election-1"],
  ]);
});

it("returns to Sign in and keeps the draft on a 401", async () => {
  mockApi({ [BALLOT_ROUTE]: respondWithError(401, { code: "unauthorized", message: "Sign in." }) });

  await pressControl("Submit ballot");

  await screen.findByRole("button", { name: "Send code" });
  expect(getStoredDrafts()).toContain("id-Amara");
});
