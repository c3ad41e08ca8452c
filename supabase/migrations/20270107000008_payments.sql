-- Starts a write to a share, and returns the user whose fund it moves.
create function private.lock_share(cost_id uuid, seat integer)
returns uuid language plpgsql set search_path = '' as $$
declare
  trip_id uuid := private.trip_of_cost(cost_id);
  payer uuid;
begin
  perform private.refuse_if(not private.lock_as_member(trip_id), 'cost_not_found');
  payer := private.user_in_seat(trip_id, seat);
  perform private.refuse_if(payer is null, 'member_not_found');
  perform private.refuse_if(auth.uid() not in (payer, private.owner_of(trip_id)), 'not_owner');
  return payer;
end $$;

create function public.tick_share(
  cost_id uuid, seat integer, today date, from_fund boolean default true
) returns void language plpgsql security definer set search_path = '' as $$
#variable_conflict use_variable
declare
  payer uuid := private.lock_share(cost_id, seat);
  by_owner boolean := payer <> auth.uid();
begin
  -- Only the payer knows what is already out of their balance.
  if by_owner or from_fund is not false then
    insert into public.fund_entries (
      user_id, kind, date, amount, label, cost_id, paid_before, paid_up_to, by_owner
    )
    select payer, 'payment', today, -private.exchange(s.amount - s.paid, c.currency, u.home_currency),
      c.label, c.id, s.paid, s.amount, by_owner
    from public.cost_shares s, public.costs c, public.users u
    where s.cost_id = cost_id and s.seat = seat and s.paid < s.amount
      and c.id = cost_id and u.id = payer;
  end if;
  update public.cost_shares s set paid = s.amount, paid_date = today
  where s.cost_id = cost_id and s.seat = seat and s.paid < s.amount;
end $$;

-- `back_to` is what had been paid before the tick that is being undone.
create function public.untick_share(
  cost_id uuid, seat integer, today date, came_back boolean default false, back_to bigint default 0
) returns void language plpgsql security definer set search_path = '' as $$
#variable_conflict use_variable
declare
  payer uuid := private.lock_share(cost_id, seat);
  still_paid bigint := greatest(back_to, 0);
begin
  with undone as (
    delete from public.fund_entries e
    where e.user_id = payer and e.cost_id = cost_id and e.paid_up_to > still_paid
    returning e.amount, e.label, e.settled
  )
  insert into public.fund_entries (user_id, kind, date, amount, label)
  select payer, 'one-off', today, -sum(u.amount), min(u.label)
  from undone u
  where u.settled and came_back and payer = auth.uid()
  having sum(u.amount) <> 0;

  update public.cost_shares s
  set paid = still_paid, paid_date = case when still_paid > 0 then s.paid_date end
  where s.cost_id = cost_id and s.seat = seat and s.paid > still_paid;
  -- With no payment left, a null `split` (everyone) includes the members who joined meanwhile.
  insert into public.cost_shares (cost_id, seat, trip_id)
  select c.id, m.seat, c.trip_id
  from public.costs c join public.trip_members m on m.trip_id = c.trip_id
  where c.id = cost_id and c.split is null and not private.has_payment(cost_id)
  on conflict do nothing;
  -- Also deletes a share that was kept only for its payment.
  perform private.divide_costs(private.trip_of_cost(cost_id), array[cost_id]);
end $$;

-- The share stays paid and the fund gets the payment back. By cost it is only the latest tick's
-- payment, so that neither a top-up nor a retry reaches an earlier one.
create function public.mark_already_out(cost_id uuid default null, entry_id uuid default null)
returns void language plpgsql security definer set search_path = '' as $$
#variable_conflict use_variable
declare
  caller uuid := private.lock_caller();
  paid bigint := (
    select s.paid from public.cost_shares s
    where s.cost_id = cost_id and s.seat = private.seat_of(s.trip_id, caller)
  );
begin
  delete from public.fund_entries e
  where e.user_id = caller and e.kind = 'payment' and not e.settled
    and coalesce(e.id = entry_id, e.cost_id = cost_id and e.paid_up_to = paid);
end $$;
