import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { getSubmittedAnswers, openBallot, pressControl } from "@/test/ballot";
import { buildQuestion } from "@/test/election-builders";

const NAMES = ["Amara", "Daniel", "Mei"];
const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility");

beforeEach(() => announce.mockClear());

async function submitBallot() {
  await pressControl("Review");
  await pressControl("Submit ballot");
  await screen.findByText("You voted");
}

function performAction(label: string, actionName: string) {
  const control = screen.getByLabelText(label);
  expect(control.props.accessibilityActions).toContainEqual(
    expect.objectContaining({ name: actionName }),
  );
  fireEvent(control, "accessibilityAction", { nativeEvent: { actionName } });
}

function createNames(count: number) {
  return Array.from({ length: count }, (_, index) => `Candidate ${index + 1}`);
}

describe("any question", () => {
  beforeEach(() => openBallot([buildQuestion("single", NAMES)]));

  it("asks for an answer before moving on", async () => {
    await pressControl("Review");

    expect(screen.getByText("Make a choice, or choose Abstain.")).toBeOnTheScreen();
    expect(announce).toHaveBeenCalledWith("Make a choice, or choose Abstain.");
  });

  it("submits an abstention without the earlier choice", async () => {
    await pressControl("Amara", "radio");
    await pressControl("Abstain", "radio");

    await submitBallot();

    expect(getSubmittedAnswers()).toEqual([
      { questionId: "question-single", choices: [], abstain: true },
    ]);
  });

  it("shows a statement without leaving the ballot", async () => {
    await pressControl("Read the statement of Mei");

    expect(screen.getByRole("heading", { name: "Mei" })).toBeOnTheScreen();
    expect(screen).toHavePathname("/elections/election-1/ballot");
  });

  it("keeps only the latest single choice", async () => {
    await pressControl("Amara", "radio");
    await pressControl("Mei", "radio");

    expect(screen.getAllByRole("radio", { checked: true })).toEqual([screen.getByLabelText("Mei")]);
  });
});

describe("multiple choice", () => {
  beforeEach(async () => {
    await openBallot([buildQuestion("multiple", NAMES, { maxSelections: 2 })]);
    await pressControl("Amara", "checkbox");
    await pressControl("Daniel", "checkbox");
  });

  it("disables a third checkbox when maxSelections is 2", () => {
    expect(screen.getByRole("checkbox", { name: "Mei" })).toBeDisabled();
  });

  it("enables the others again when one is unticked", async () => {
    await pressControl("Amara", "checkbox");

    expect(screen.getByRole("checkbox", { name: "Mei" })).toBeEnabled();
  });

  it("announces the remaining selections", () => {
    expect(announce.mock.calls.flat().slice(-2)).toEqual([
      "You can choose 1 more.",
      "That's the maximum. Untick one to pick another.",
    ]);
  });
});

describe("ranked choice", () => {
  it("starts with nobody ranked", async () => {
    await openBallot([buildQuestion("ranked", NAMES)]);

    expect(screen.getAllByLabelText(/^Rank /)).toHaveLength(3);
  });

  it("attaches the scroll view that a drag scrolls", async () => {
    const warn = jest.spyOn(console, "warn");
    await openBallot([buildQuestion("ranked", NAMES)]);

    await pressControl("Rank Amara");

    expect(warn).not.toHaveBeenCalledWith(expect.stringContaining("animatedRef"));
  });

  it("ranks 12 candidates by accessibility actions alone", async () => {
    const names = createNames(12);
    await openBallot([buildQuestion("ranked", names)]);

    names.forEach((name) => performAction(`Rank ${name}`, "activate"));
    performAction("Candidate 12, choice 12", "moveUp");
    performAction("Candidate 1, first choice", "moveDown");
    performAction("Candidate 5, fifth choice", "remove");
    performAction("Rank Candidate 5", "activate");
    await submitBallot();

    const expectedOrder = [2, 1, 3, 4, 6, 7, 8, 9, 10, 12, 11, 5];
    expect(getSubmittedAnswers()[0].choices).toEqual(
      expectedOrder.map((number) => `id-Candidate ${number}`),
    );
  });

  describe("with two candidates ranked", () => {
    beforeEach(async () => {
      await openBallot([buildQuestion("ranked", NAMES)]);
      await pressControl("Rank Mei");
      await pressControl("Rank Amara");
    });

    it("announces each new rank", () => {
      expect(announce.mock.calls.flat().slice(-2)).toEqual([
        "Mei, first choice",
        "Amara, second choice",
      ]);
    });

    it("reorders by tap", async () => {
      await pressControl("Amara, second choice");
      await pressControl("Move up");
      fireEvent.press(screen.getAllByLabelText("Close").at(-1));

      expect(screen.getByLabelText("Amara, first choice")).toBeOnTheScreen();
    });

    it("restores the ranking when an abstention is withdrawn", async () => {
      await pressControl("Abstain", "radio");
      await pressControl("Abstain", "radio");

      expect(screen.getByLabelText("Amara, second choice")).toBeOnTheScreen();
    });
  });

  it("confirms the latest rank in the footer of a long list", async () => {
    await openBallot([buildQuestion("ranked", createNames(20))]);

    await pressControl("Rank Candidate 20");

    expect(screen.getByText("First choice: Candidate 20")).toBeOnTheScreen();
  });

  it("finds one of 81 candidates by name, ignoring accents", async () => {
    await openBallot([buildQuestion("ranked", [...createNames(80), "Zoë Müller"])]);

    fireEvent.changeText(screen.getByLabelText("Search candidates"), "zoe mu");

    expect(screen.getAllByLabelText(/^Rank /)).toEqual([screen.getByLabelText("Rank Zoë Müller")]);
  });
});

it("returns straight to Review after a changed answer", async () => {
  await openBallot([
    buildQuestion("single", NAMES),
    buildQuestion("multiple", NAMES, { prompt: "Senators" }),
  ]);
  await pressControl("Amara", "radio");
  await pressControl("Next");
  await pressControl("Abstain", "radio");
  await pressControl("Review");

  await pressControl("Change your answer to President");
  await pressControl("Mei", "radio");
  await pressControl("Review");

  expect(screen.getByText("Check your ballot")).toBeOnTheScreen();
  expect(screen.getByText("Mei")).toBeOnTheScreen();
});
