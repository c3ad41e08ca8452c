export { PhotoSheet as default } from "@/features/photos/photo-sheet";
