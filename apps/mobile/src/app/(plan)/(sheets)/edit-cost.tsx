export { CostSheet as default } from "@/features/trips/costs/cost-sheet";
