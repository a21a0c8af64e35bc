import type { Schemas } from "@/api/types";

export const CONFIG: Schemas["CampusConfig"] = {
  universityName: "Example University",
  campusTimeZone: "America/Chicago",
  publicUrl: "https://vote.example.edu",
  allowedDomains: ["example.edu", "student.example.edu"],
  limits: {
    title: 120,
    description: 2000,
    rules: 10_000,
    prompt: 200,
    candidateName: 100,
    statement: 2000,
    updateBody: 1000,
    displayName: 80,
    optionValue: 80,
    questionCount: 30,
    candidateCount: 50,
    memberCount: 5000,
    photoBytes: 5_000_000,
    rosterBytes: 20_000_000,
  },
};

export const CODE_SENT = {
  email: "jlee@example.edu",
  resendAfterSeconds: 30,
  expiresInSeconds: 600,
};

export function buildUser(overrides: Partial<Schemas["User"]> = {}): Schemas["User"] {
  return {
    id: "00000000-0000-4000-8000-000000000001",
    email: "jlee@student.example.edu",
    displayName: "Jordan Lee",
    studentId: "S100001",
    classYear: 2028,
    department: "Biology",
    residenceHall: "Alder Hall",
    role: "student",
    isProfileComplete: true,
    rosterFields: [],
    mutedKinds: [],
    emailVerifiedAt: "2026-09-01T12:00:00Z",
    createdAt: "2026-09-01T12:00:00Z",
    ...overrides,
  };
}
