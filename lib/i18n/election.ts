import { formatCount, formatList, formatPercent } from "@/lib/format";

export const election = {
  types: {
    studentGovernment: "Student government",
    classRep: "Class representative",
    clubLeadership: "Club leadership",
    department: "Department",
    residenceHall: "Residence hall",
    initiative: "Campus initiative",
  },
  statuses: {
    draft: "Draft",
    scheduled: "Scheduled",
    open: "Open",
    closed: "Closed",
    certified: "Certified",
  },
  methods: {
    single: "Single choice",
    multiple: "Multiple choice",
    ranked: "Ranked choice",
  },
  questionCount: (count: number): string => formatCount(count, "question"),
  seatCount: (count: number): string => formatCount(count, "seat"),
  turnout: (percent: number): string => `${formatPercent(percent)} turnout`,
  classYears: (years: string[]): string => `Class of ${formatList(years, "or")}`,
};
