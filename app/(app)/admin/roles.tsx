export { RoleList as default } from "@/components/admin/role-list";
