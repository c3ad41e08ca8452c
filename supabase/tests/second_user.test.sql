begin;
create extension if not exists pgtap with schema extensions;
select no_plan();

-- The first user, and each thing of theirs, has this id.
\set first '11111111-1111-4111-8111-111111111111'
\set second '22222222-2222-4222-8222-222222222222'
\set friend '33333333-3333-4333-8333-333333333333'

insert into auth.users (id, email)
select id, id || '@example.com' from unnest(array[:'first', :'second', :'friend']::uuid[]) id;
select count(start_plan('Planner', 'GBP', 1000, 200, 1, 25, 0, 1, 0, 1, '2055-01-07')) as done
from unnest(array[:'friend', :'second', :'first']) id
where set_config('request.jwt.claim.sub', id, true) = id \gset

select plan_trip(:'first', 'Rome', :'first', 'Rome', '2055-06-07', '2055-06-11', 0, 'GBP', '2055-01-07'),
  save_cost(:'first', :'first', 'Hotel', 600, 'GBP', '2055-06-07', '2055-01-07'),
  save_one_off(:'first', '2055-01-07', 100, 'Bonus', '2055-01-07'),
  save_other_leave(:'first', '2055-01-07', -1, 'Dentist'),
  register_device(:'first', 'ios'),
  accept_friend_link(:'friend', token)
from friend_links where user_id = :'first' \gset

create temporary view firsts_rows as
select tablename, format('select t::text from public.%I t where t::text ~ %L', tablename, :'first') as query
from pg_tables where schemaname = 'public' and tablename <> 'rate_snapshots';
create temporary table earlier as
select tablename, query_to_xml(query, true, true, '')::text as content from firsts_rows;
grant select on firsts_rows to authenticated;

set local role authenticated;
select isnt_empty(query, 'the first user reads their ' || tablename) from firsts_rows;

set local request.jwt.claim.sub = :'second';
select is_empty(query, 'the second reads none of their ' || tablename) from firsts_rows;
select doesnt_match(get_plan('2055-01-07')::text, :'first', 'nor is any of it in their plan');

select throws_ok(format(write, tablename), '42501', null, 'refused: ' || format(write, tablename))
from firsts_rows, unnest(array['insert into %I default values', 'delete from %I', 'truncate %I']) write;

select throws_ok('select ' || format(write, :'first', '2055-01-07'), code, 'refused: ' || write)
from (values
  ($$ plan_trip(%1$L, 'x', %1$L, 'x', %2$L, %2$L, 0, 'GBP', %2$L) $$, 'trip_not_found'),
  ($$ plan_trip(gen_random_uuid(), 'x', %1$L, 'x', %2$L, %2$L, 0, 'GBP', %2$L) $$, 'stay_not_found'),
  ($$ edit_trip(%1$L, 'x') $$, 'trip_not_found'),
  ($$ save_stay(%1$L, %1$L, 'x', %2$L, %2$L, 0, 'GBP') $$, 'trip_not_found'),
  ($$ save_cost(%1$L, %1$L, 'x', 1, 'GBP', %2$L, %2$L) $$, 'trip_not_found'),
  ($$ tick_share(%1$L, 0, %2$L) $$, 'cost_not_found'),
  ($$ save_one_off(%1$L, %2$L, 1, 'x', %2$L) $$, 'entry_not_found'),
  ($$ save_other_leave(%1$L, %2$L, 1, 'x') $$, 'entry_not_found')
) attempts (write, code);
select discard_trip(:'first', '2055-01-07'), delete_stay(:'first'), delete_cost(:'first'),
  delete_one_off(:'first'), delete_other_leave(:'first'), forget_device(:'first'),
  end_friendship(:'first'), update_balance(0, '2055-01-07', array[:'first'::uuid]) \gset

reset role;
select is(query_to_xml(query, true, true, '')::text, content, tablename || ' is as it was')
from firsts_rows join earlier using (tablename);

select * from finish();
rollback;
