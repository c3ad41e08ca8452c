create function private.onboarded(user_id uuid)
returns uuid language plpgsql set search_path = '' as $$
begin
  perform private.refuse_if(not exists (select from public.users u where u.id = user_id), 'no_plan');
  return user_id;
end $$;

-- The one lock order, taken once at the start of a write: trips by id, then the funds of their
-- members and of the acting user by id. A fund's lock also guards its owner's leave and limits.
create function private.take_locks(user_id uuid, trip_ids uuid[])
returns void language plpgsql set search_path = '' as $$
#variable_conflict use_variable
begin
  perform from public.trips t where t.id = any (trip_ids) order by t.id for update;
  perform from public.fund_plans f
  where f.user_id = any (
    user_id || array(select m.user_id from public.trip_members m where m.trip_id = any (trip_ids))
  )
  order by f.user_id for update;
end $$;

-- Starts a write to the caller's own plan, and to those of the given trips that they are on.
create function private.lock_caller(trip_ids uuid[] default '{}')
returns uuid language plpgsql set search_path = '' as $$
declare
  caller uuid := auth.uid();
begin
  perform private.take_locks(caller, array(
    select m.trip_id from public.trip_members m
    where m.user_id = caller and m.trip_id = any (trip_ids)
  ));
  return private.onboarded(caller);
end $$;

create function private.seat_of(trip_id uuid, user_id uuid)
returns integer language sql stable
return (
  select m.seat from public.trip_members m
  where m.trip_id = seat_of.trip_id and m.user_id = seat_of.user_id
);

create function private.user_in_seat(trip_id uuid, seat integer)
returns uuid language sql stable
return (
  select m.user_id from public.trip_members m
  where m.trip_id = user_in_seat.trip_id and m.seat = user_in_seat.seat
);

create function private.owner_of(trip_id uuid)
returns uuid language sql stable
return (select t.owner_id from public.trips t where t.id = trip_id);

-- False both for a trip that is gone and for someone else's, so an outsider learns nothing.
create function private.lock_as_member(trip_id uuid)
returns boolean language plpgsql set search_path = '' as $$
declare
  caller uuid := private.lock_caller(array[trip_id]);
begin
  return private.seat_of(trip_id, caller) is not null;
end $$;

create function private.lock_as_owner(trip_id uuid)
returns boolean language plpgsql set search_path = '' as $$
begin
  if not private.lock_as_member(trip_id) then
    return false;
  end if;
  return private.refuse_if(private.owner_of(trip_id) <> auth.uid(), 'not_owner');
end $$;
