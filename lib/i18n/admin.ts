import { formatCount, formatList, formatNumber } from "@/lib/format";

export const admin = {
  title: "Admin",
  subtitle: "Who can sign in, and who can run elections.",

  roles: "Roles",
  rolesDescription: "Grant or revoke officer",
  rolesSubtitle: "Find a student to make them an officer.",
  searchUsers: "Search by e-mail",
  staff: "Officers and administrators",
  matches: "Matches",
  noUsersTitle: "Nobody found",
  noUsersMessage: "Check the spelling. A student appears here after their first sign-in.",
  roleNames: { student: "Student", officer: "Officer", admin: "Administrator" },
  roleDescriptions: {
    student: "Votes and sees results.",
    officer: "Also creates and runs their own elections.",
    admin: "Also manages every election, roles, domains and the roster.",
  },
  role: "Role",
  changeRole: "Change role",
  ownRoleWarning: "This is your own account. You will lose access to Admin right away.",
  roleChanged: {
    student: (name: string): string => `${name} is now a student`,
    officer: (name: string): string => `${name} is now an officer`,
    admin: (name: string): string => `${name} is now an administrator`,
  },

  domains: "E-mail domains",
  domainsDescription: "Addresses that can sign in",
  domainsSubtitle: "Only these addresses can sign in.",
  newDomain: "New domain",
  domainHint: "The part after the @. Add each subdomain on its own.",
  domainRequired: "Enter a domain.",
  domainAdded: "Domain added",
  lastDomainNote: "The last domain can't be removed.",
  removeDomainTitle: "Remove this domain?",
  removeDomainMessage: (domain: string): string =>
    `Nobody will be able to request a sign-in code for an @${domain} address.`,

  activityDescription: "Role, domain and roster changes",

  roster: "Roster",
  rosterDescription: "The registrar's list of students",
  noRosterTitle: "No roster yet",
  noRosterMessage:
    "Students enter their own ID, year, department and hall. Import the registrar's list before an official election.",
  studentCount: (count: number): string => formatCount(count, "student"),
  importedAt: (time: string): string => `Imported ${time}`,
  suppliedFields: (fields: string[]): string =>
    `Only listed students and administrators can sign in. Students can't change their ${formatList(fields)}.`,
  rosterFields: {
    email: "e-mail",
    displayName: "name",
    studentId: "student ID",
    classYear: "class year",
    department: "department",
    residenceHall: "residence hall",
  },
  fileFormat: "File format",
  fileType: "CSV or Excel (.xlsx)",
  fileTypeDescription: "One student per row, under a row of headers",
  requiredColumns: "E-mail and student ID",
  requiredColumnsDescription: "Required, in any order",
  optionalColumns: "Name, class year, department, residence hall",
  optionalColumnsDescription: "Optional. Other columns are ignored.",
  previewNote: "You review the changes before they are saved.",
  chooseFile: "Choose a file",
  chooseAnotherFile: "Choose another file",
  checkingFile: "Checking the file…",

  previewTitle: "Review roster",
  previewSubtitle: (count: number): string =>
    `${formatCount(count, "student")}. Nothing is saved yet.`,
  additions: "Added",
  changes: "Changed",
  removals: "Removed",
  noDifferences: "This file matches the current roster.",
  firstRows: (shownCount: number, count: number): string =>
    `The first ${formatNumber(shownCount)} of ${formatNumber(count)} are listed.`,
  fieldChange: (field: string, from: string | null, to: string | null): string =>
    `${field.charAt(0).toUpperCase()}${field.slice(1)}: ${from ?? "none"} → ${to ?? "none"}`,
  refusedTitle: (fileName: string): string => `${fileName} wasn't imported`,
  importing: "Importing…",
  problems: "What to fix",
  rowNumbers: (numbers: number[]): string =>
    `${numbers.length === 1 ? "Row" : "Rows"} ${formatList(numbers.map(String))}`,
  import: "Import roster",
  importTitle: "Import this roster?",
  importMessage: (studentCount: number, removalCount: number): string =>
    `Only the ${formatCount(studentCount, "listed student")} and administrators will be able to sign in.${
      removalCount > 0 ? ` ${formatCount(removalCount, "student")} will be removed.` : ""
    } Nobody loses a vote in an election that is already open.`,
  importConfirm: "Import now",
  imported: "Roster imported",

  addStudent: "Add one student",
  addStudentSubtitle: "Ask the registrar to add them too, or the next import removes them.",
  addToRoster: "Add to roster",
  email: "University e-mail",
  name: "Name",
  studentAdded: "Student added to the roster",
};
