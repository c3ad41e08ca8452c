create function private.home_currency(user_id uuid)
returns public.currency_code language sql stable
return (select u.home_currency from public.users u where u.id = user_id);

-- Goes up by one on each saving day, so a difference counts the saving days between two dates.
create function private.saving_number(day date, saving_day integer)
returns integer language sql immutable
return 12 * extract(year from day) + extract(month from day)
  + (extract(day from day) >= saving_day)::integer;

create function public.change_saving(monthly_saving bigint, saving_day integer, today date)
returns void language plpgsql security definer set search_path = '' as $$
#variable_conflict use_variable
declare
  caller uuid := private.lock_caller();
begin
  perform private.check_amount(monthly_saving, private.home_currency(caller));
  update public.fund_plans f
  set monthly_saving = monthly_saving, saving_day = saving_day,
    saving_after = greatest(f.saving_after, today::private.day),
    saved_earlier = f.saved_earlier + f.monthly_saving * greatest(
      private.saving_number(today, f.saving_day) - private.saving_number(f.saving_after, f.saving_day),
      0
    )
  where f.user_id = caller;
end $$;

create function public.update_balance(
  amount bigint, today date, paid_cost_ids uuid[] default '{}', saving_is_in boolean default true
) returns void language plpgsql security definer set search_path = '' as $$
#variable_conflict use_variable
declare
  caller uuid := private.lock_caller(
    array(select distinct c.trip_id from public.costs c where c.id = any (paid_cost_ids))
  );
begin
  perform private.check_amount(amount, private.home_currency(caller));

  update public.cost_shares s set paid = s.amount, paid_date = today
  from public.trip_members m
  where s.cost_id = any (paid_cost_ids) and s.paid < s.amount
    and m.trip_id = s.trip_id and m.seat = s.seat and m.user_id = caller;

  delete from public.fund_entries e
  where e.user_id = caller and e.cost_id is null and (e.kind = 'payment' or e.date <= today);
  update public.fund_entries e set settled = true
  where e.user_id = caller and e.kind = 'payment' and not e.settled;

  update public.fund_plans f
  set opening_balance = amount, opening_date = today, saved_earlier = 0,
    saving_after = case when not saving_is_in then today - 1 else today end
  where f.user_id = caller;
end $$;

create function public.change_currency(currency public.currency_code)
returns void language plpgsql security definer set search_path = '' as $$
declare
  caller uuid := private.lock_caller();
  previous public.currency_code := private.home_currency(caller);
begin
  if currency = previous then
    return;
  end if;
  update public.users u set home_currency = currency where u.id = caller;
  update public.fund_entries e set amount = private.exchange(e.amount, previous, currency)
  where e.user_id = caller;
  update public.fund_plans f
  set opening_balance = private.exchange(f.opening_balance, previous, currency),
    monthly_saving = private.exchange(f.monthly_saving, previous, currency),
    saved_earlier = private.exchange(f.saved_earlier, previous, currency)
  where f.user_id = caller;

  perform private.check_amount(greatest(abs(f.opening_balance), f.monthly_saving), currency)
  from public.fund_plans f where f.user_id = caller;
  perform private.check_amount(e.amount, currency)
  from public.fund_entries e where e.user_id = caller and e.kind = 'one-off';
end $$;

create function public.save_one_off(entry_id uuid, date date, amount bigint, label text, today date)
returns void language plpgsql security definer set search_path = '' as $$
#variable_conflict use_variable
declare
  caller uuid := private.lock_caller();
  updated date := (select f.opening_date from public.fund_plans f where f.user_id = caller);
begin
  perform private.refuse_if(amount = 0, 'amount_too_small');
  perform private.check_amount(amount, private.home_currency(caller));
  perform private.refuse_if(
    date::private.day < least(updated, today), 'before_balance_update', to_char(updated, 'YYYY-MM-DD')
  );
  insert into public.fund_entries as e (id, user_id, kind, date, amount, label)
  values (entry_id, caller, 'one-off', date, amount, private.trimmed(label))
  on conflict (id) do update
  set date = excluded.date, amount = excluded.amount, label = excluded.label
  where e.user_id = caller and e.kind = 'one-off';
  perform private.refuse_if(not found, 'entry_not_found');
end $$;

create function public.delete_one_off(entry_id uuid)
returns void language plpgsql security definer set search_path = '' as $$
declare
  caller uuid := private.lock_caller();
begin
  delete from public.fund_entries e
  where e.id = entry_id and e.user_id = caller and e.kind = 'one-off';
end $$;
