-- Does nothing for a user who has a plan, so neither a retry nor a second device can reset one.
create function public.start_plan(
  name text, currency public.currency_code, opening_balance bigint, monthly_saving bigint,
  saving_day integer, annual_days numeric, earned_per_month numeric, year_start_month integer,
  carried_over numeric, already_taken numeric, today date
) returns void language plpgsql security definer set search_path = '' as $$
declare
  caller uuid := auth.uid();
  address text := (select a.email from auth.users a where a.id = caller);
begin
  perform private.refuse_if(address is null, 'not_signed_in');
  insert into public.users (id, email, display_name, home_currency)
  values (caller, address, private.trimmed(name), currency)
  on conflict do nothing;
  if not found then
    return;
  end if;

  perform private.check_amount(opening_balance, currency),
    private.check_amount(monthly_saving, currency),
    private.check_range(already_taken, 0, 366, 'already_taken');
  insert into public.fund_plans
    (user_id, opening_balance, opening_date, monthly_saving, saving_day, saving_after)
  values (caller, opening_balance, today, monthly_saving, saving_day, today);
  insert into public.leave_plans
    (user_id, annual_days, earned_per_month, year_start_month, carried_over, carried_into)
  values (
    caller, annual_days, earned_per_month, year_start_month, carried_over,
    private.leave_year_start(today, year_start_month)
  );
  insert into public.leave_entries (user_id, date, days, label)
  select caller, today, -already_taken, 'Already taken' where already_taken > 0;
  insert into public.friend_links (user_id) values (caller);
end $$;

create function public.rename_user(name text)
returns void language plpgsql security definer set search_path = '' as $$
declare
  caller uuid := private.lock_caller();
begin
  update public.users u set display_name = private.trimmed(name) where u.id = caller;
end $$;

-- A token names one device, so it moves to whoever signed in there last.
create function public.register_device(push_token text, platform text)
returns void language plpgsql security definer set search_path = '' as $$
begin
  insert into public.device_tokens (push_token, user_id, platform)
  values (push_token, private.onboarded(auth.uid()), platform)
  on conflict on constraint device_tokens_pkey
  do update set user_id = excluded.user_id, platform = excluded.platform;
end $$;

create function public.forget_device(push_token text)
returns void language plpgsql security definer set search_path = '' as $$
#variable_conflict use_variable
begin
  delete from public.device_tokens d where d.push_token = push_token and d.user_id = auth.uid();
end $$;
