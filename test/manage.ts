import { fireEvent, screen } from "@testing-library/react-native";

import type { Election, Schemas } from "@/api/types";
import { buildUser, mockApi } from "@/test";

import { buildElection } from "./election-builders";

export const OFFICER = buildUser({ role: "officer" });
export const ADMIN = buildUser({ role: "admin" });

/** Serves a draft that the user manages, and accepts its save. */
export function mockManagedElection(
  overrides: Partial<Election> = {},
  management: Partial<Schemas["ElectionManagement"]> = {},
) {
  const election = buildElection({ status: "draft", turnout: null, canManage: true, ...overrides });
  mockApi({
    "GET /manage/elections": { items: [election], nextCursor: null },
    "GET /elections/{id}": election,
    "PUT /elections/{id}": election,
    "GET /elections/{id}/management": {
      actions: ["edit", "publish", "delete"],
      publishProblems: [],
      officers: [],
      memberEmails: [],
      ...management,
    },
  });
  return election;
}

export function buildPickedFile(status: number, body: object, byteCount = 1000) {
  const upload = jest.fn().mockResolvedValue({ status, body: JSON.stringify(body) });
  return { name: "file", uri: "file:///cache/file", byteCount, upload };
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole("button", { name }));
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
