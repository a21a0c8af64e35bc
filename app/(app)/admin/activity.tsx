export { ActivityLog as default } from "@/components/manage/activity-log";
