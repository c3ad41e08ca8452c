export { CrashPage as ErrorBoundary } from "@/features/shell/dead-ends";
export { RootFrame as default } from "@/features/shell/root-frame";
