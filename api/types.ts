import type { components } from "./schema";

/** The server's schemas by name: `Schemas["Election"]`. */
export type Schemas = components["schemas"];

export type Candidate = Schemas["Candidate"];
export type Election = Schemas["Election"];
export type ElectionSummary = Schemas["ElectionSummary"];
export type Question = Schemas["Question"];
export type QuestionResult = Schemas["QuestionResult"];
export type Results = Schemas["Results"];
export type User = Schemas["User"];
