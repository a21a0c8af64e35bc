export { RosterPage as default } from "@/components/admin/roster-page";
