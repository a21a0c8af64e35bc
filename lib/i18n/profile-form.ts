export const profileForm = {
  setupTitle: "Set up your profile",
  setupSubtitle: "This decides which elections you can vote in.",
  setupSubmit: "Save and continue",
  signedInAs: (email: string): string => `Signed in as ${email}`,
  signOut: "Sign out",
  displayName: "Display name",
  displayNameRequired: "Enter your name.",
  studentId: "Student ID",
  studentIdHint: "5 to 12 letters or digits, as on your student card.",
  studentIdInvalid: "Use 5 to 12 letters or digits.",
  classYear: "Class year",
  department: "Department",
  residenceHall: "Residence hall",
  none: "None",
  rosterNote: "Locked fields come from the registrar. Ask the registrar's office to correct them.",
  eligibilityNote:
    "Changing your profile later doesn't change your eligibility in elections that are already open.",
};
