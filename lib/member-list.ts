import { z } from "zod";

interface MemberList {
  /** Lowercase and unique, in the order of the text. */
  emails: string[];
  /** Words that hold an "@" and are not an address. */
  malformedEmails: string[];
  /** Lines that hold no "@", such as a spreadsheet's header. */
  skippedLines: string[];
}

const emailSchema = z.email({ pattern: z.regexes.html5Email });

/** Reads addresses as they are pasted from a spreadsheet, a mail's To line or a plain list. */
export function parseMemberList(text: string): MemberList {
  const words = text
    .toLowerCase()
    .split(/[\s,;:<>()[\]"|]+/)
    .filter((word) => word.includes("@"))
    .map((word) => word.replace(/^'|['.]+$/g, ""));
  const list: MemberList = {
    emails: [],
    malformedEmails: [],
    skippedLines: text
      .split(/[\r\n]+/)
      .map((line) => line.trim())
      .filter((line) => line !== "" && !line.includes("@")),
  };
  for (const word of new Set(words)) {
    (emailSchema.safeParse(word).success ? list.emails : list.malformedEmails).push(word);
  }
  return list;
}
