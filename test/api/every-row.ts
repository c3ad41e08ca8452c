import { sql } from "../support/database";

/** The whole of each public table as text, by name. */
export async function everyRow() {
  const contents: Record<string, string> = {};
  for (const {
    name,
  } of await sql`select tablename as name from pg_tables where schemaname = 'public'`) {
    const [row] = await sql`select string_agg(t::text, e'\n' order by t::text) from ${sql(name)} t`;
    contents[name] = row?.string_agg;
  }
  return contents;
}
