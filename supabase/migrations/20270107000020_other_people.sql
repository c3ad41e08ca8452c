-- All that a user may know of other people, column by column. The rows behind it also hold emails,
-- codes and budgets, so no policy opens them.

create function private.my_companions()
returns table (trip_id uuid, seat integer, name text, role text)
language plpgsql stable security definer set search_path = '' as $$
begin
  return query
  select m.trip_id, m.seat,
    -- Not joins: the caller turns nested loops off, and any other join would read every user.
    (select u.display_name from public.users u where u.id = m.user_id),
    (
      select case t.owner_id when m.user_id then 'owner' else 'member' end
      from public.trips t where t.id = m.trip_id
    )
  from public.trip_members m
  where m.trip_id = any (array(select private.my_trip_ids()));
end $$;

create function private.my_friends()
returns table (id uuid, name text)
language plpgsql stable security definer set search_path = '' as $$
begin
  return query
  select u.id, u.display_name from public.users u
  where u.id = any (array(select private.friend_ids(auth.uid())))
  order by u.display_name, u.id;
end $$;

create function private.my_friends_trips(today date)
returns table (
  id uuid, "photoUrl" text, "stockPhotoKey" text, title text, stays json, "friendIds" uuid[]
) language plpgsql stable security definer set search_path = '' as $$
declare
  -- The earliest date that it is anywhere, so that setting a clock back opens no past trips.
  earliest date := greatest(today, (now() at time zone 'UTC' - interval '12 hours')::date);
begin
  return query
  select t.id, t.photo_url, t.stock_photo_key, t.title, route.stays, going.friend_ids
  from (
    select m.trip_id, array_agg(m.user_id order by m.seat) as friend_ids
    from public.trip_members m
    where m.user_id = any (array(select private.friend_ids(auth.uid())))
    group by m.trip_id
  ) going
  join public.trips t on t.id = going.trip_id
  cross join lateral (
    select min(s.start_date) as first_day, max(s.end_date) as last_day, json_agg(
      json_build_object('place', s.place, 'start', s.start_date, 'end', s.end_date)
      order by s.start_date, s.end_date
    ) as stays
    from public.stays s where s.trip_id = t.id
  ) route
  where route.last_day >= earliest
  order by route.first_day, t.id;
end $$;
