import { command } from "./lib/command";
import { loadSettings } from "./lib/settings";
import { exportWeb } from "./lib/web";

await command(async () => {
  const project = loadSettings();
  await exportWeb("dist");
  if (project) console.log(`Built dist/ for ${project}.`);
  else {
    console.warn(`Built dist/, but no Supabase project is set, so all that it can show is what to set.
Put EXPO_PUBLIC_SUPABASE_URL and EXPO_PUBLIC_SUPABASE_ANON_KEY in .env, and build again.`);
  }
});
