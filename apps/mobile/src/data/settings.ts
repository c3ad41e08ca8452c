/** Fixed when the app is built. Expo replaces each `process.env` read only if spelled out whole. */
export const SETTINGS = {
  supabaseUrl: process.env.EXPO_PUBLIC_SUPABASE_URL ?? "",
  supabaseKey: process.env.EXPO_PUBLIC_SUPABASE_ANON_KEY ?? "",
  linkOrigin: process.env.EXPO_PUBLIC_LINK_ORIGIN ?? "",
};

export const HAS_SERVER =
  /^https?:\/\/./i.test(SETTINGS.supabaseUrl) && SETTINGS.supabaseKey !== "";
