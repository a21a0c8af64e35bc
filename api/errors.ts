import type { FieldPath, FieldValues, UseFormSetError } from "react-hook-form";

import { showToast } from "@/lib/feedback";
import { messages } from "@/lib/i18n";

import type { Schemas } from "./types";

/** The codes that the app branches on. `offline` is the app's own: no response arrived in time. */
type ErrorCode =
  | "offline"
  | "already_voted"
  | "challenge_expired"
  | "code_expired"
  | "domain_not_allowed"
  | "election_closed"
  | "forbidden"
  | "invalid_input"
  | "invalid_roster"
  | "mail_unavailable"
  | "not_found"
  | "not_publishable"
  | "rate_limited"
  | "stale_version"
  | "unauthorized"
  | "wrong_code"
  | "wrong_status";

export class ApiError extends Error {
  override name = "ApiError";
  /** The HTTP status, or 0 when no response arrived. */
  readonly status: number;
  readonly body: Schemas["ErrorBody"];

  constructor(status: number, body: Schemas["ErrorBody"]) {
    super(body.message);
    this.status = status;
    this.body = body;
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): error is ApiError {
  return error instanceof ApiError && error.body.code === code;
}

/** Returns text for the user. Only the server's messages are written for them. */
export function getErrorMessage(error: unknown, fallback = messages.common.unknownError): string {
  return error instanceof ApiError ? error.message : fallback;
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), "error");
}

/** Puts the server's field errors on a form. Returns false when `error` has none. */
export function applyFieldErrors<Values extends FieldValues>(
  error: unknown,
  setError: UseFormSetError<Values>,
): boolean {
  const fields = Object.entries((error instanceof ApiError && error.body.fields) || {});
  for (const [path, message] of fields) setError(path as FieldPath<Values>, { message });
  return fields.length > 0;
}
