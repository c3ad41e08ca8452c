export { LicencesPage as default } from "@/features/about/licences-page";
