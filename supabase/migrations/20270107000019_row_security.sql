-- Clients only read tables. Every write is a function that checks its caller.

create function private.my_trip_ids()
returns setof uuid language sql stable security definer set search_path = '' as $$
  select m.trip_id from public.trip_members m where m.user_id = (select auth.uid())
$$;

alter table public.users enable row level security;
alter table public.fund_plans enable row level security;
alter table public.fund_entries enable row level security;
alter table public.leave_plans enable row level security;
alter table public.leave_entries enable row level security;
alter table public.member_secrets enable row level security;
alter table public.friend_links enable row level security;
alter table public.device_tokens enable row level security;
alter table public.friendships enable row level security;
alter table public.trips enable row level security;
alter table public.trip_members enable row level security;
alter table public.stays enable row level security;
alter table public.costs enable row level security;
alter table public.cost_shares enable row level security;
alter table public.rate_snapshots enable row level security;

create policy own on public.users for select to authenticated
  using (id = (select auth.uid()));
create policy own on public.fund_plans for select to authenticated
  using (user_id = (select auth.uid()));
create policy own on public.fund_entries for select to authenticated
  using (user_id = (select auth.uid()));
create policy own on public.leave_plans for select to authenticated
  using (user_id = (select auth.uid()));
create policy own on public.leave_entries for select to authenticated
  using (user_id = (select auth.uid()));
create policy own on public.member_secrets for select to authenticated
  using (user_id = (select auth.uid()));
create policy own on public.friend_links for select to authenticated
  using (user_id = (select auth.uid()));
create policy own on public.device_tokens for select to authenticated
  using (user_id = (select auth.uid()));
create policy own on public.friendships for select to authenticated
  using ((select auth.uid()) in (user_a, user_b) and state = 'active');

-- `= any (array(...))` runs the function once and then uses the index, which `in (select ...)` doesn't.
create policy members on public.trips for select to authenticated
  using (id = any (array(select private.my_trip_ids())));
create policy members on public.trip_members for select to authenticated
  using (trip_id = any (array(select private.my_trip_ids())));
create policy members on public.stays for select to authenticated
  using (trip_id = any (array(select private.my_trip_ids())));
create policy members on public.costs for select to authenticated
  using (trip_id = any (array(select private.my_trip_ids())));
create policy members on public.cost_shares for select to authenticated
  using (trip_id = any (array(select private.my_trip_ids())));

create policy signed_in on public.rate_snapshots for select to authenticated using (true);
