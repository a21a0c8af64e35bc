export { ElectionPage as default } from "@/components/editor/election-page";
