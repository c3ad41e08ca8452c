-- The one authority for share amounts. The caller first adds a row for each seat that comes in.
-- Former members keep their amounts as far as the cost reaches, those in the split divide the
-- rest, and a payer who is out of the split keeps a share of zero, which shows as overpaid.
create function private.divide_costs(trip_id uuid, cost_ids uuid[])
returns void language plpgsql set search_path = '' as $$
#variable_conflict use_variable
declare
  seats integer[] := array(select m.seat from public.trip_members m where m.trip_id = trip_id);
begin
  delete from public.cost_shares s using public.costs c
  where c.id = any (cost_ids) and s.cost_id = c.id
    and s.paid = 0 and s.seat <> all (coalesce(c.split, seats));

  -- What nobody is left to share falls to the owner.
  with unshared as (
    update public.costs c
    set split = case when c.split is not null then array[owner.seat] end
    from private.seat_of(trip_id, private.owner_of(trip_id)) owner (seat)
    where c.id = any (cost_ids) and not exists (
      select from public.cost_shares s
      where s.cost_id = c.id and s.seat = any (coalesce(c.split, seats))
    )
    returning c.id, owner.seat
  )
  insert into public.cost_shares (cost_id, seat, trip_id)
  select u.id, u.seat, trip_id from unshared u
  on conflict do nothing;

  with roles as (
    select s.cost_id, s.seat, c.amount as total,
      s.seat = any (coalesce(c.split, seats)) as sharing,
      case when s.seat = any (seats) then 0 else s.amount end as kept
    from public.costs c join public.cost_shares s on s.cost_id = c.id
    where c.id = any (cost_ids)
  ), sums as (
    select r.*,
      greatest(r.total - sum(r.kept) over whole_cost, 0)::bigint as rest,
      greatest(r.total - sum(r.kept) over so_far + r.kept, 0) as room,
      count(*) filter (where r.sharing) over whole_cost as sharers,
      count(*) filter (where r.sharing) over so_far as rank
    from roles r
    window whole_cost as (partition by r.cost_id), so_far as (whole_cost order by r.seat)
  ), divided as (
    select n.cost_id, n.seat, case
      when not n.sharing then least(n.kept, n.room)
      when n.rank = 1 then n.rest / n.sharers + n.rest % n.sharers
      else n.rest / n.sharers
    end as amount
    from sums n
  )
  update public.cost_shares s set amount = d.amount
  from divided d
  where s.cost_id = d.cost_id and s.seat = d.seat and s.amount <> d.amount;
end $$;

create function private.has_payment(cost_id uuid)
returns boolean language sql stable
return exists (select from public.cost_shares s where s.cost_id = has_payment.cost_id and s.paid > 0);

create function private.trip_of_cost(cost_id uuid)
returns uuid language sql stable
return (select c.trip_id from public.costs c where c.id = cost_id);
