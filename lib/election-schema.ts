import { z } from "zod";

import type { Schemas } from "@/api/types";
import type { ElectionValues } from "@/lib/election-form";
import { messages } from "@/lib/i18n";
import { parseMemberList } from "@/lib/member-list";
import { createTextSchema } from "@/lib/text-schema";

const text = messages.editor;

function findMemberListError(memberText: string, maxCount: number): string | null {
  const { emails, malformedEmails } = parseMemberList(memberText);
  if (malformedEmails.length > 0) return text.malformedMembers(malformedEmails);
  // An empty list is no filter, so saving this text would let every student vote.
  if (emails.length === 0 && memberText.trim() !== "") return text.noMembersFound;
  return emails.length > maxCount ? text.tooManyMembers(maxCount) : null;
}

function hasValidMinimumTurnout({ type, minimumTurnoutPercent }: ElectionValues): boolean {
  return type !== "initiative" || /^\s*([1-9]\d?|100)?\s*$/.test(minimumTurnoutPercent);
}

/** Checks what a draft needs to be saved. The server decides what it needs to be published. */
export function createElectionSchema(
  limits: Schemas["Limits"],
): z.ZodType<ElectionValues, ElectionValues> {
  const candidateSchema = z.object({
    key: z.string(),
    kind: z.custom<Schemas["CandidateKind"]>(),
    name: createTextSchema(limits.candidateName),
    statement: createTextSchema(limits.statement),
    photoId: z.string().nullable(),
    photoUrl: z.string().nullable(),
  });
  const questionSchema = z.object({
    key: z.string(),
    prompt: createTextSchema(limits.prompt),
    method: z.custom<Schemas["Method"]>(),
    maxSelections: z.number(),
    seats: z.number(),
    candidates: z.array(candidateSchema),
  });

  return z
    .object({
      version: z.number().nullable(),
      title: createTextSchema(limits.title).min(1, text.titleRequired),
      type: z.custom<Schemas["ElectionType"]>(),
      description: createTextSchema(limits.description),
      rules: createTextSchema(limits.rules),
      startsAt: z.string(),
      endsAt: z.string(),
      resultsVisibility: z.custom<Schemas["ResultsVisibility"]>(),
      eligibility: z.object({
        classYears: z.array(z.string()),
        departments: z.array(z.string()),
        halls: z.array(z.string()),
        memberEmails: z.string().superRefine((memberText, context) => {
          const message = findMemberListError(memberText, limits.memberCount);
          if (message) context.addIssue({ code: "custom", message });
        }),
      }),
      passThreshold: z.string(),
      minimumTurnoutPercent: z.string(),
      questions: z.array(questionSchema),
    })
    .refine(hasValidMinimumTurnout, {
      path: ["minimumTurnoutPercent"],
      message: text.minimumTurnoutInvalid,
    });
}

/** Returns the first message in a form's errors, or in any branch of them. */
export function findErrorMessage(errors: unknown): string | undefined {
  if (typeof errors !== "object" || errors === null) return undefined;
  if ("message" in errors && typeof errors.message === "string") return errors.message;
  return Object.values(errors).map(findErrorMessage).find(Boolean);
}
