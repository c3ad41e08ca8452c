create function private.invited_trip(code text)
returns uuid language sql stable
return (
  select t.id from public.trips t
  where t.invite_code = upper(private.bare_code(code)) and t.invite_active
);

create function public.preview_invite(code text)
returns json language plpgsql security definer set search_path = '' as $$
declare
  preview json;
begin
  perform private.start_guess(auth.uid());
  select json_build_object(
    'id', t.id, 'title', t.title, 'photoUrl', t.photo_url, 'stockPhotoKey', t.stock_photo_key,
    'start', min(s.start_date), 'end', max(s.end_date),
    'alreadyMember', private.seat_of(t.id, auth.uid()) is not null
  ) into preview
  from public.trips t join public.stays s on s.trip_id = t.id
  where t.id = private.invited_trip(code)
  group by t.id;
  return coalesce(preview, private.refuse_guess(auth.uid(), 'code_not_found'));
end $$;

create function public.accept_invite(user_id uuid, code text, token text default null)
returns json language plpgsql security definer set search_path = '' as $$
#variable_conflict use_variable
declare
  trip_id uuid := private.invited_trip(code);
begin
  perform private.start_guess(user_id);
  -- Checked again under the trip's lock, since the code may be replaced during the wait for it.
  perform from public.trips t where t.id = trip_id for update;
  if trip_id is null or trip_id is distinct from private.invited_trip(code) then
    return private.refuse_guess(user_id, 'code_not_found');
  end if;
  perform private.take_locks(user_id, array[trip_id]);

  if private.seat_of(trip_id, user_id) is null then
    perform private.add_member(trip_id, user_id, (
      select s.leave_days from public.member_secrets s
      where s.trip_id = trip_id
      order by s.invite_token = lower(private.bare_code(token)) desc,
        s.user_id = private.owner_of(trip_id) desc
      limit 1
    ));
  end if;
  return json_build_object('tripId', trip_id);
end $$;

create function public.switch_invite(trip_id uuid, active boolean)
returns void language plpgsql security definer set search_path = '' as $$
begin
  perform private.refuse_if(not private.lock_as_owner(trip_id), 'trip_not_found');
  update public.trips t set invite_active = active where t.id = trip_id;
end $$;

-- `code` is the one to be replaced. If it is gone already, this is a retry and nothing changes.
create function public.renew_invite(user_id uuid, trip_id uuid, code text default null)
returns json language plpgsql security definer set search_path = '' as $$
begin
  perform private.take_locks(user_id, array[trip_id]);
  perform private.refuse_if(private.seat_of(trip_id, user_id) is null, 'trip_not_found');
  perform private.refuse_if(private.owner_of(trip_id) <> user_id, 'not_owner');
  update public.trips t set invite_active = true
  where t.id = trip_id and (code is null or t.invite_code = upper(private.bare_code(code)));
  if found then
    perform private.replace_invite(trip_id);
  end if;
  return (select json_build_object('code', t.invite_code) from public.trips t where t.id = trip_id);
end $$;
