import type { Account, Schemas } from "../support/api";
import type { Accounts } from "./accounts";
import type { ElectionPlan, QuestionPlan } from "./elections/plan";
import { getRandomFraction } from "./random";

/** The chance of abstaining on a question, in an election that has several. */
const ABSTENTION_RATE = 0.06;

function isEligible({ user }: Account, filters: Schemas["EligibilityInput"] = {}): boolean {
  const allows = (filter: unknown[] | undefined, value: unknown): boolean =>
    filter?.includes(value) ?? true;
  return (
    allows(filters.classYears, user.classYear) &&
    allows(filters.departments, user.department) &&
    allows(filters.halls, user.residenceHall) &&
    allows(filters.memberEmails, user.email)
  );
}

export function selectVoters(plan: ElectionPlan, accounts: Accounts): Account[] {
  const { content, ballotCount = 0, hasStudentVoted } = plan;
  const getSortKey = ({ user }: Account): number => getRandomFraction(content.title, user.email);
  const classmates = accounts.classmates
    .filter((classmate) => isEligible(classmate, content.eligibility))
    .sort((first, second) => getSortKey(first) - getSortKey(second));
  const voters = hasStudentVoted ? [accounts.student, ...classmates] : classmates;
  if (voters.length < ballotCount) {
    throw new Error(
      `"${content.title}" has ballotCount ${ballotCount} but ${voters.length} voters`,
    );
  }
  return voters.slice(0, ballotCount);
}

/** Splits the voters exactly in proportion to support, so that a planned tie is a tie. */
function findFirstChoice(question: QuestionPlan, voterIndex: number, voterCount: number): number {
  const totalSupport = question.candidates.reduce((sum, { support }) => sum + support, 0);
  let remainingSupport = ((voterIndex + 0.5) / voterCount) * totalSupport;
  return question.candidates.findIndex(({ support }) => (remainingSupport -= support) < 0);
}

/** Candidate indexes. Later choices are random, and favor candidates with more support. */
function chooseCandidates(
  question: QuestionPlan,
  voterIndex: number,
  voterCount: number,
): number[] {
  const firstChoice = findFirstChoice(question, voterIndex, voterCount);
  const laterChoices = question.candidates
    .map(({ name, support }, index) => ({
      index,
      score: getRandomFraction(name, voterIndex) ** (1 / support),
    }))
    .filter(({ index }) => index !== firstChoice)
    .sort((first, second) => second.score - first.score)
    .map(({ index }) => index);

  const maxLength =
    question.method === "ranked" ? question.candidates.length : (question.maxSelections ?? 1);
  const lengthFraction = Math.sqrt(getRandomFraction(question.prompt, "length", voterIndex));
  return [firstChoice, ...laterChoices].slice(0, 1 + Math.floor(lengthFraction * maxLength));
}

/** `draft` lists questions and candidates in the order of `plan`. */
export function createAnswers(
  plan: ElectionPlan,
  draft: Schemas["Election"],
  voterIndex: number,
): Schemas["Answer"][] {
  return plan.questions.map((questionPlan, questionIndex) => {
    const { id: questionId, candidates } = draft.questions[questionIndex]!;
    const abstain =
      plan.questions.length > 1 &&
      getRandomFraction(questionPlan.prompt, "abstain", voterIndex) < ABSTENTION_RATE;
    const choices = abstain
      ? []
      : chooseCandidates(questionPlan, voterIndex, plan.ballotCount ?? 0);
    return { questionId, abstain, choices: choices.map((index) => candidates[index]!.id) };
  });
}
