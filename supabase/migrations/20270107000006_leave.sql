create function private.leave_year_start(day date, start_month integer)
returns date language sql immutable
return (
  date_trunc('year', day - make_interval(months => start_month - 1))
  + make_interval(months => start_month - 1)
)::date;

create function private.weekdays(first_day date, last_day date)
returns integer language sql immutable
return (
  select count(*) from generate_series(0, last_day - first_day) n
  where extract(isodow from first_day + n) < 6
);

create function public.save_leave_plan(
  annual_days numeric, earned_per_month numeric, year_start_month integer,
  carried_over numeric, carried_into date, carry_limit numeric default null
) returns void language plpgsql security definer set search_path = '' as $$
#variable_conflict use_variable
declare
  caller uuid := private.lock_caller();
begin
  update public.leave_plans p
  set annual_days = annual_days, earned_per_month = earned_per_month,
    year_start_month = year_start_month, carried_over = carried_over,
    carried_into = carried_into, carry_limit = carry_limit
  where p.user_id = caller;
end $$;

create function public.save_other_leave(entry_id uuid, date date, days numeric, label text)
returns void language plpgsql security definer set search_path = '' as $$
#variable_conflict use_variable
declare
  caller uuid := private.lock_caller();
begin
  insert into public.leave_entries as e (id, user_id, date, days, label)
  values (entry_id, caller, date, days, private.trimmed(label))
  on conflict (id) do update set date = excluded.date, days = excluded.days, label = excluded.label
  where e.user_id = caller;
  perform private.refuse_if(not found, 'entry_not_found');
end $$;

create function public.delete_other_leave(entry_id uuid)
returns void language plpgsql security definer set search_path = '' as $$
declare
  caller uuid := private.lock_caller();
begin
  delete from public.leave_entries e where e.id = entry_id and e.user_id = caller;
end $$;

create function public.set_leave_days(trip_id uuid, leave_days numeric default null)
returns void language plpgsql security definer set search_path = '' as $$
#variable_conflict use_variable
begin
  perform private.refuse_if(not private.lock_as_member(trip_id), 'trip_not_found');
  update public.member_secrets s set leave_days = leave_days
  where s.trip_id = trip_id and s.user_id = auth.uid();
end $$;

-- Turns what a trip has already deducted into other leave, before its member loses the trip.
-- No trip is long enough to touch a third leave year.
create function private.keep_taken_leave(trip_id uuid, user_id uuid, today private.day)
returns void language plpgsql set search_path = '' as $$
#variable_conflict use_variable
declare
  first_day date;
  last_day date;
  next_year date;
  weekdays integer;
  days numeric;
  earlier_days numeric;
begin
  select min(s.start_date), max(s.end_date) into first_day, last_day
  from public.stays s where s.trip_id = trip_id;
  weekdays := private.weekdays(first_day, last_day);

  select coalesce(s.leave_days, weekdays),
    private.leave_year_start(first_day, p.year_start_month) + interval '1 year'
  into days, next_year
  from public.member_secrets s join public.leave_plans p on p.user_id = s.user_id
  where s.trip_id = trip_id and s.user_id = user_id;

  earlier_days := days;
  if private.weekdays(next_year, last_day) > 0 then
    earlier_days :=
      least(days, round(2 * days * private.weekdays(first_day, next_year - 1) / weekdays) / 2);
  end if;

  insert into public.leave_entries (user_id, date, days, label)
  select user_id, part.date, -trim_scale(part.days), t.title
  from public.trips t,
    (values (first_day, earlier_days), (next_year, days - earlier_days)) part (date, days)
  where t.id = trip_id and part.date <= today and part.days > 0;
end $$;
