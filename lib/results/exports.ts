import type { Question } from "@/api/types";

export const CSV_FILE_NAME = "results.csv";

/** The server's recount command refers to the file by this name. */
export function getBltFileName(question: Question): string {
  return `question-${question.order + 1}.blt`;
}

/** Returns the shell command that computes the certified digest from the exported files. */
export function buildDigestCommand(questionCount: number): string {
  const numbers = questionCount === 1 ? "1" : `{1..${questionCount}}`;
  return `cat question-${numbers}.blt ${CSV_FILE_NAME} | sha256sum`;
}
