import { z } from "zod";

import type { Schemas } from "@/api/types";
import { messages } from "@/lib/i18n";

/** Trims the text and counts code points, as the server does, so an emoji is one character. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => [...text].length <= maxLength, messages.manage.textTooLong(maxLength));
}

export const emailSchema = z
  .string()
  .trim()
  .regex(z.regexes.html5Email, messages.manage.emailInvalid);

const classYearSchema = z
  .string()
  .trim()
  .regex(/^\d{1,4}$/, messages.manage.classYearInvalid);

export function createOptionSchema(kind: Schemas["OptionKind"], maxLength: number): z.ZodString {
  if (kind === "classYear") return classYearSchema;
  return createTextSchema(maxLength).min(1, messages.manage.optionRequired);
}

export const studentIdSchema = z
  .string()
  .trim()
  .regex(/^[A-Za-z0-9]{5,12}$/, messages.profileForm.studentIdInvalid);
