begin;
create extension if not exists pgtap with schema extensions;
select no_plan();

\set id '11111111-1111-4111-8111-111111111111'
insert into auth.users (id, email) values (:'id', 'constraints@example.com');
set local request.jwt.claim.sub = :'id';
select start_plan('Planner', 'GBP', 1000, 200, 1, 25, 0, 1, 0, 1, '2055-01-07'),
  plan_trip(:'id', 'Rome', :'id', 'Rome', '2055-06-07', '2055-06-11', 0, 'GBP', '2055-01-07'),
  save_cost(:'id', :'id', 'Hotel', 600, 'GBP', '2055-06-07', '2055-01-07') \gset

-- The tables hold these whoever writes to them.
select throws_ok('update ' || change, code, change || ' is ' || code)
from (values
  ($$ users set display_name = ' ' $$, 'text_blank'),
  ($$ fund_plans set monthly_saving = -1 $$, 'amount_too_small'),
  ($$ fund_plans set saving_day = 0 $$, 'out_of_range'),
  ($$ fund_plans set saving_day = 29 $$, 'out_of_range'),
  ($$ fund_plans set opening_date = 'infinity' $$, 'date_limit'),
  ($$ leave_plans set annual_days = 365.5 $$, 'out_of_range'),
  ($$ leave_plans set annual_days = 'NaN' $$, 'out_of_range'),
  ($$ leave_plans set earned_per_month = 10.1 $$, 'out_of_range'),
  ($$ leave_plans set year_start_month = 13 $$, 'out_of_range'),
  ($$ leave_plans set carried_over = 'NaN' $$, 'out_of_range'),
  ($$ leave_plans set carried_into = '2100-01-01' $$, 'date_limit'),
  ($$ leave_plans set carry_limit = -1 $$, 'out_of_range'),
  ($$ leave_entries set days = 0 $$, 'out_of_range'),
  ($$ leave_entries set days = '-Infinity' $$, 'out_of_range'),
  ($$ leave_entries set date = '1999-12-31' $$, 'date_limit'),
  ($$ leave_entries set label = repeat('x', 81) $$, 'text_limit'),
  ($$ member_secrets set leave_days = -0.5 $$, 'out_of_range'),
  ($$ trips set title = repeat('x', 61) $$, 'text_limit'),
  ($$ trips set photo_url = 'javascript:x' $$, 'photo_invalid'),
  ($$ stays set end_date = start_date - 1 $$, 'end_before_start'),
  ($$ stays set budget = -1 $$, 'amount_too_small'),
  ($$ costs set amount = 0 $$, 'amount_too_small'),
  ($$ costs set amount = 1000000000, currency = 'JPY' $$, 'amount_limit'),
  ($$ costs set due_date = '2100-01-01' $$, 'date_limit')
) changes (change, code);

select throws_ok($$ update costs set currency = 'XXX' $$, '22P02', null, 'only the 20 currencies');
select throws_ok(
  $$ insert into rate_snapshots (date, rates) values ('2001-01-01', '{"USD": "1"}') $$,
  'rates_invalid', 'a snapshot needs every rate'
);
select throws_ok(
  $$ insert into stays
     values (gen_random_uuid(), auth.uid(), 'Tivoli', '2055-06-09', '2055-06-09', 0, 'GBP') $$,
  '23P01', null, 'a one-day stay cannot sit inside another'
);

-- The functions hold the limits on counts.
set local role authenticated;
select throws_ok(format('select %s from generate_series(1, %s) n', write, most), code, code)
from (values
  ($$ plan_trip(gen_random_uuid(), 'x', gen_random_uuid(), 'x', '2055-01-01', '2055-01-01', 0, 'GBP',
        '2056-01-01') $$, 500, 'trip_limit'),
  ($$ save_stay(gen_random_uuid(), auth.uid(), 'x', date '2055-07-01' + n, date '2055-07-01' + n, 0,
        'GBP') $$, 100, 'stay_limit'),
  ($$ save_stay(auth.uid(), auth.uid(), 'x', '2055-01-01', date '2055-01-01' + n, 0, 'GBP') $$,
    366, 'trip_length_limit'),
  ($$ save_cost(gen_random_uuid(), auth.uid(), 'x', 1, 'GBP', '2055-01-01', '2055-01-01') $$,
    1000, 'trip_cost_limit')
) limits (write, most, code);

select * from finish();
rollback;
