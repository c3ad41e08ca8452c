-- Ties go to the hue worn longest ago, so that neighbours on the calendar differ.
create function private.least_used_hue(user_id uuid, today date)
returns integer language sql stable
return (
  select h.hue
  from generate_series(0, 7) h (hue)
  left join (
    select t.hue, max(s.end_date) as last_day
    from public.trip_members m
    join public.trips t on t.id = m.trip_id
    join public.stays s on s.trip_id = t.id
    where m.user_id = least_used_hue.user_id
    group by t.id
  ) used on used.hue = h.hue
  group by h.hue
  order by count(*) filter (where used.last_day >= today), max(used.last_day) nulls first, h.hue
  limit 1
);

create function public.plan_trip(
  trip_id uuid, title text, stay_id uuid, place text, start_date date, end_date date,
  budget bigint, currency public.currency_code, today date,
  leave_days numeric default null, stock_photo_key text default null
) returns void language plpgsql security definer set search_path = '' as $$
#variable_conflict use_variable
declare
  caller uuid;
begin
  -- A new trip has no row to lock, so repeats of one save queue here.
  perform pg_advisory_xact_lock(hashtextextended(trip_id::text, 1));
  caller := private.lock_caller(array[trip_id]);

  insert into public.trips as t (id, owner_id, title, stock_photo_key, hue, invite_code)
  values (
    trip_id, caller, private.trimmed(title), stock_photo_key,
    private.least_used_hue(caller, today), private.new_invite_code()
  )
  on conflict (id) do update set title = excluded.title, stock_photo_key = excluded.stock_photo_key
  where t.owner_id = caller;
  perform private.refuse_if(not found, 'trip_not_found');

  if private.seat_of(trip_id, caller) is null then
    perform private.add_member(trip_id, caller, leave_days);
  else
    perform public.set_leave_days(trip_id, leave_days);
  end if;
  perform public.save_stay(stay_id, trip_id, place, start_date, end_date, budget, currency);
end $$;

create function public.set_trip_photo(
  trip_id uuid, photo_url text default null, stock_photo_key text default null
) returns void language plpgsql security definer set search_path = '' as $$
#variable_conflict use_variable
begin
  perform private.refuse_if(not private.lock_as_owner(trip_id), 'trip_not_found');
  update public.trips t set photo_url = photo_url, stock_photo_key = stock_photo_key
  where t.id = trip_id;
end $$;

create function public.edit_trip(trip_id uuid, title text, leave_days numeric default null)
returns void language plpgsql security definer set search_path = '' as $$
#variable_conflict use_variable
begin
  perform private.refuse_if(not private.lock_as_owner(trip_id), 'trip_not_found');
  perform public.set_leave_days(trip_id, leave_days);
  update public.trips t set title = private.trimmed(title) where t.id = trip_id;
end $$;

create function public.discard_trip(trip_id uuid, today date)
returns void language plpgsql security definer set search_path = '' as $$
#variable_conflict use_variable
begin
  if private.lock_as_owner(trip_id) then
    perform private.keep_taken_leave(trip_id, m.user_id, today)
    from public.trip_members m where m.trip_id = trip_id;
    delete from public.trips t where t.id = trip_id;
  end if;
end $$;
