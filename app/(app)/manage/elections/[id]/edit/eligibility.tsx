export { EligibilityPage as default } from "@/components/editor/eligibility-page";
