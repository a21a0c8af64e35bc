export { RosterStudentForm as default } from "@/components/admin/roster-student-form";
