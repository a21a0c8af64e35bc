export { CampusLists as default } from "@/components/manage/campus-lists";
