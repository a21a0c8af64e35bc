import { createIdParams, getData, type Schemas } from "../support/api";
import { type Accounts, type Campus, mapConcurrently } from "./accounts";
import { createAnswers, selectVoters } from "./ballots";
import { backdateClose, backdateVoting, getClosingTime, getOpeningTime } from "./dates";
import { type ElectionPlan } from "./elections/plan";
import { CO_OFFICER } from "./people";

/** The API accepts only a window that is still ahead, so a past one is backdated afterward. */
function createInput({ content, questions, window }: ElectionPlan): Schemas["ElectionInput"] {
  return {
    ...content,
    startsAt: getOpeningTime(Math.max(window.start, 1)).toISOString(),
    endsAt: getClosingTime(window.end > 0 ? window.end : window.end - window.start).toISOString(),
    questions: questions.map((question) => ({
      ...question,
      candidates: question.candidates.map(({ name, statement, kind }) => ({
        name,
        statement,
        kind,
      })),
    })),
  };
}

/** Creates the election and takes it as far as `plan.status`. */
export async function runElection(
  campus: Campus,
  accounts: Accounts,
  plan: ElectionPlan,
): Promise<void> {
  const { api } = accounts.officer;
  const draft = await getData(api.POST("/elections", { body: createInput(plan) }));
  const params = createIdParams(draft.id);
  if (plan.hasCoOfficer) {
    await getData(
      api.POST("/elections/{id}/officers", { ...params, body: { email: CO_OFFICER.email } }),
    );
  }
  if (plan.status === "draft") {
    return;
  }

  await getData(api.POST("/elections/{id}/publish", params));
  if (plan.status === "scheduled") {
    return;
  }

  await getData(api.POST("/elections/{id}/open", params));
  await mapConcurrently(selectVoters(plan, accounts), (voter, voterIndex) => {
    const body = { answers: createAnswers(plan, draft, voterIndex) };
    return getData(voter.api.POST("/elections/{id}/ballot", { ...params, body }));
  });
  for (const body of plan.updates ?? []) {
    await getData(api.POST("/elections/{id}/updates", { ...params, body: { body } }));
  }
  // This precedes the close, which stores the turnout by hour.
  const votingEnd = plan.status === "open" ? new Date() : getClosingTime(plan.window.end);
  await backdateVoting(campus.databaseUrl, draft.id, getOpeningTime(plan.window.start), votingEnd);
  if (plan.status === "open") {
    return;
  }

  await getData(api.POST("/elections/{id}/close", params));
  if (plan.status === "certified") {
    await getData(api.POST("/elections/{id}/certify", params));
  }
  await backdateClose(campus.databaseUrl, draft.id, votingEnd);
}
