export { DomainList as default } from "@/components/admin/domain-list";
