-- Calls the daily-rates function with two Vault secrets, `project_url` and `rates_secret`. It runs
-- four times a day so that one failure of the source costs no snapshot; a day still has one row.
do $$
begin
  if (
    select count(*) < 3 from pg_available_extensions
    where name in ('pg_cron', 'pg_net', 'supabase_vault')
  ) then
    raise notice 'Daily rates are not scheduled: they need pg_cron, pg_net and Vault.';
    return;
  end if;

  create extension if not exists pg_cron with schema pg_catalog;
  create extension if not exists pg_net with schema extensions;
  create extension if not exists supabase_vault cascade;
  perform cron.schedule('daily-rates', '17 */6 * * *', $job$
    select net.http_post(
      url := project.decrypted_secret || '/functions/v1/daily-rates',
      headers := jsonb_build_object(
        'Content-Type', 'application/json', 'X-Rates-Secret', secret.decrypted_secret
      ),
      timeout_milliseconds := 30000
    )
    from vault.decrypted_secrets project, vault.decrypted_secrets secret
    where project.name = 'project_url' and secret.name = 'rates_secret'
  $job$);
end $$;
