-- The photos of the trips that will go with the account, for removal through the Storage API.
create function public.photos_to_erase(user_id uuid)
returns json language sql stable security definer set search_path = '' as $$
  select coalesce(json_agg(o.name), '[]')
  from public.trips t
  join storage.objects o on o.bucket_id = 'trip-photos' and split_part(o.name, '/', 1) = t.id::text
  where t.owner_id = photos_to_erase.user_id and not exists (
    select from public.trip_members m where m.trip_id = t.id and m.user_id <> t.owner_id
  )
$$;

create function private.leave_every_trip(user_id uuid)
returns void language plpgsql set search_path = '' as $$
#variable_conflict use_variable
declare
  trip_ids uuid[];
begin
  -- Goes round again only if the user joined a trip during the wait for the locks.
  loop
    trip_ids := array(select m.trip_id from public.trip_members m where m.user_id = user_id);
    perform private.take_locks(user_id, trip_ids);
    perform private.drop_member(m.trip_id, user_id)
    from public.trip_members m where m.user_id = user_id and m.trip_id = any (trip_ids);
    exit when not exists (select from public.trip_members m where m.user_id = user_id);
  end loop;
end $$;

-- The sign-in goes in the same transaction as the plan, so neither can be left without the other.
create function public.erase_account(user_id uuid)
returns void language plpgsql security definer set search_path = '' as $$
begin
  perform private.leave_every_trip(user_id);
  -- The photos of trips that were passed on stay, and must no longer name their uploader.
  update storage.objects o set owner = null, owner_id = null
  where o.bucket_id = 'trip-photos' and o.owner_id = user_id::text;
  delete from auth.users u where u.id = user_id;
end $$;

-- Trips are passed on as well when an operator deletes a user in the Supabase dashboard.
create function private.before_user_deleted()
returns trigger language plpgsql security definer set search_path = '' as $$
begin
  perform private.leave_every_trip(old.id);
  return old;
end $$;

create trigger pass_trips_on before delete on public.users
for each row execute function private.before_user_deleted();
