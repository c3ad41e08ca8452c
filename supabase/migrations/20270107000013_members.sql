create function private.add_member(trip_id uuid, user_id uuid, leave_days numeric)
returns void language plpgsql set search_path = '' as $$
#variable_conflict use_variable
declare
  seat integer;
  open_costs uuid[] := array(
    select c.id from public.costs c
    where c.trip_id = trip_id and c.split is null and not private.has_payment(c.id)
  );
begin
  update public.trips t set next_seat = t.next_seat + 1 where t.id = trip_id
  returning t.next_seat - 1 into seat;
  insert into public.trip_members (trip_id, seat, user_id) values (trip_id, seat, user_id);
  insert into public.member_secrets (trip_id, user_id, leave_days)
  values (trip_id, user_id, leave_days);

  perform private.refuse_if(count(*) > 50, 'member_limit', '50')
  from public.trip_members m where m.trip_id = trip_id;
  perform private.refuse_if(count(*) > 500, 'trip_limit', '500')
  from public.trip_members m where m.user_id = user_id;
  perform private.check_cost_total(user_id);

  insert into public.cost_shares (cost_id, seat, trip_id) select unnest(open_costs), seat, trip_id;
  perform private.divide_costs(trip_id, open_costs);
end $$;

-- The trip passes to its earliest-joined member, and goes with its last one.
create function private.drop_member(trip_id uuid, user_id uuid)
returns void language plpgsql set search_path = '' as $$
#variable_conflict use_variable
declare
  seat integer := private.seat_of(trip_id, user_id);
  heir uuid := (
    select m.user_id from public.trip_members m
    where m.trip_id = trip_id and m.seat <> seat order by m.seat limit 1
  );
  shared_costs uuid[] := array(
    select s.cost_id from public.cost_shares s where s.trip_id = trip_id and s.seat = seat
  );
begin
  if heir is null then
    delete from public.trips t where t.id = trip_id and t.owner_id = user_id;
    return;
  end if;
  update public.trips t set owner_id = heir where t.id = trip_id and t.owner_id = user_id;
  delete from public.trip_members m where m.trip_id = trip_id and m.seat = seat;

  update public.fund_entries e set cost_id = null
  where e.user_id = user_id and e.cost_id = any (shared_costs);
  update public.cost_shares s set amount = least(s.amount, s.paid)
  where s.trip_id = trip_id and s.seat = seat;
  update public.costs c set split = array_remove(c.split, seat)
  where c.trip_id = trip_id and seat = any (c.split);
  perform private.divide_costs(trip_id, shared_costs);
end $$;

create function public.leave_trip(trip_id uuid, today date)
returns void language plpgsql security definer set search_path = '' as $$
begin
  if private.lock_as_member(trip_id) then
    perform private.keep_taken_leave(trip_id, auth.uid(), today);
    perform private.drop_member(trip_id, auth.uid());
  end if;
end $$;

create function public.remove_member(trip_id uuid, seat integer, today date)
returns void language plpgsql security definer set search_path = '' as $$
declare
  member_id uuid;
begin
  perform private.refuse_if(not private.lock_as_owner(trip_id), 'trip_not_found');
  member_id := private.user_in_seat(trip_id, seat);
  perform private.refuse_if(member_id = auth.uid(), 'member_not_found');
  if member_id is not null then
    perform private.keep_taken_leave(trip_id, member_id, today);
    perform private.drop_member(trip_id, member_id);
    perform private.replace_invite(trip_id);
  end if;
end $$;
