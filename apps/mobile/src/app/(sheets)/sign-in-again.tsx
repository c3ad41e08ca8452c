export { SignInAgainSheet as default } from "@/features/sign-in/sign-in-again-sheet";
