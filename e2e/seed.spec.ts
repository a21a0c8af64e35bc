import { execFileSync } from "node:child_process";
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import { seedCampus } from "@/dev/seed";
import { PAST_ELECTIONS } from "@/dev/seed/elections/past";
import { type ApiClient, createIdParams, getData, type Schemas } from "@/dev/support/api";
import { SERVER_BINARY } from "@/dev/support/server";

import { expect, test } from "./support";

/** Saves the question's export, and runs the command that Results shows for it. */
async function runRecount(api: ApiClient, id: string, result: Schemas["QuestionResult"]) {
  const blt = await getData(
    api.GET("/elections/{id}/questions/{questionId}/ballots.blt", {
      params: { path: { id, questionId: result.questionId } },
      parseAs: "text",
    }),
  );
  const [, ...args] = result.recountCommand!.split(" ");
  const directory = test.info().outputPath(id);
  mkdirSync(directory, { recursive: true });
  writeFileSync(path.join(directory, args[1]), blt);
  return execFileSync(SERVER_BINARY, args, { cwd: directory, encoding: "utf8" });
}

function parseReport(report: string) {
  const findNames = (label: string) =>
    new RegExp(`^${label}: (.+)$`, "m").exec(report)?.[1].split("; ") ?? [];
  const rounds = report
    .split(/^Round \d+$/m)
    .slice(1)
    .map((round) =>
      [...round.matchAll(/^ +([\d.]+) {2}(?!\(exhausted\))(.+)$/gm)].map(([, count, name]) => [
        name,
        Number(count),
      ]),
    );
  return { winners: findNames("Winners"), tied: findNames("Tied"), rounds };
}

function summarizeResult(result: Schemas["QuestionResult"], question: Schemas["Question"]) {
  const getName = (id: string) =>
    question.candidates.find((candidate) => candidate.id === id)!.name;
  return {
    winners: result.winners.map(getName),
    tied: result.tied.map(getName),
    rounds: result.rounds.map(({ votes }) =>
      votes.map(({ candidateId, count }) => [getName(candidateId), count]),
    ),
  };
}

test("a recount of each exported seed election equals its published result", async ({ campus }) => {
  const { api } = (await seedCampus(campus, campus.admin)).student;

  const closed = await getData(api.GET("/elections", { params: { query: { segment: "closed" } } }));

  expect(closed.items).toHaveLength(PAST_ELECTIONS.length);
  for (const { id } of closed.items) {
    const election = await getData(api.GET("/elections/{id}", createIdParams(id)));
    const results = await getData(api.GET("/elections/{id}/results", createIdParams(id)));
    for (const [index, question] of election.questions.entries()) {
      const result = results.questions![index];
      const report = await runRecount(api, id, result);
      expect(parseReport(report), question.prompt).toEqual(summarizeResult(result, question));
    }
  }
});
