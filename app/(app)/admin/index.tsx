export { AdminHome as default } from "@/components/admin/admin-home";
