export { TabBar as default } from "@/platform/tab-bar";
