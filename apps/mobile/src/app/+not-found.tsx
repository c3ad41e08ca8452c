export { NotFoundPage as default } from "@/features/shell/dead-ends";
