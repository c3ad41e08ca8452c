-- Test logins with a year of trips, for local development only. See dev/README.md.
-- Trips sit a fixed number of months, and so of savings, from today: the verdicts hold on any day.
-- It is one block because the Supabase CLI prepares a seed's statements before it runs any.
do $$
declare
  planner constant uuid := '00000000-0000-4000-8000-000000000001';
  companion constant uuid := '00000000-0000-4000-8000-000000000002';
  friend constant uuid := '00000000-0000-4000-8000-000000000003';
  today constant date := current_date;
  this_month constant date := date_trunc('month', today);
  updated constant date := greatest(today - 3, this_month);
  -- The first July that is more than a year away.
  summer constant integer := 13 + (18 - extract(month from today)::integer) % 12;
  person record;
  trip record;
  cost record;
  trip_key uuid;
  first_day date;
begin
  -- From @fawazahmed0/currency-api (CC0), for 29 September 2026.
  perform public.record_rates(today, '{
    "USD": 1, "EUR": 0.88022588, "GBP": 0.75538854, "JPY": 157.47729333, "AUD": 1.42474718,
    "CAD": 1.41883839, "CHF": 0.83337046, "CNY": 6.70778353, "HKD": 7.84480304, "NZD": 1.76734151,
    "SEK": 9.98048953, "NOK": 9.54687473, "DKK": 6.57977819, "SGD": 1.2786578, "ZAR": 16.44012275,
    "INR": 96.08534228, "MXN": 18.00541451, "BRL": 5.22423802, "THB": 33.63302507, "AED": 3.6725
  }');

  for person in
    select *, lower(name) || '@example.com' as email from (values
      (planner, 'Planner', 'GBP'::public.currency_code, 185000, 35000, 25, 0, 3, 2),
      (companion, 'Companion', 'EUR', 240000, 30000, 30, 2.5, 10, 10),
      (friend, 'Friend', 'USD', 320000, 45000, 20, 0, 0, 0)
    ) p (id, name, currency, balance, saving, annual_days, earned, carried, carry_limit)
  loop
    -- Auth cannot read a user whose token columns are null.
    insert into auth.users (
      instance_id, id, aud, role, email, encrypted_password, email_confirmed_at,
      raw_app_meta_data, raw_user_meta_data, created_at, updated_at,
      confirmation_token, recovery_token, email_change, email_change_token_new
    ) values (
      '00000000-0000-0000-0000-000000000000', person.id, 'authenticated', 'authenticated',
      person.email, extensions.crypt('leeway-dev', extensions.gen_salt('bf')), now(),
      '{"provider": "email", "providers": ["email"]}', '{}', now(), now(), '', '', '', ''
    );
    insert into auth.identities
      (provider, provider_id, user_id, identity_data, last_sign_in_at, created_at, updated_at)
    values (
      'email', person.id, person.id, jsonb_build_object('sub', person.id, 'email', person.email),
      now(), now(), now()
    );

    perform set_config('request.jwt.claim.sub', person.id::text, true);
    perform public.start_plan(
      person.name, person.currency, person.balance, person.saving, 1,
      person.annual_days, person.earned, 1, person.carried, 0, updated
    );
    perform public.save_leave_plan(
      person.annual_days, person.earned, 1, person.carried, date_trunc('year', today)::date,
      person.carry_limit
    );
  end loop;

  -- Each starts on its weekday (1 is Monday) in the second week of its month.
  for trip in
    select * from (values
      (planner, companion, 'Singapore', 'Singapore', -9, 6, 9, 180000, 'SGD'::public.currency_code, 'city-skyline'),
      (planner, null, 'Madeira', 'Funchal', -4, 4, 4, 42000, 'EUR', 'forest-waterfall'),
      (planner, companion, 'Val Thorens', 'Val Thorens', 1, 6, 7, 150000, 'EUR', 'ski-slope'),
      (planner, null, 'Rome', 'Rome', 4, 4, 4, 36000, 'GBP', 'roman-colosseum'),
      (planner, null, 'Seychelles', 'Mahé', 7, 6, 7, 180000, 'GBP', 'tropical-beach'),
      (planner, null, 'Morocco', 'Merzouga', 10, 6, 9, 26000, 'GBP', 'desert-dunes'),
      (planner, null, 'Dolomites', 'Cortina', summer, 6, 8, 120000, 'GBP', 'alpine-lake'),
      (companion, planner, 'Picos de Europa', 'Potes', -2, 5, 3, 39000, 'EUR', 'mountain-trail'),
      (companion, null, 'Sri Lanka', 'Ella', 8, 6, 14, 140000, 'EUR', 'tea-hills'),
      (friend, null, 'Canyon road trip', 'Utah', 2, 6, 8, 150000, 'USD', 'red-canyon'),
      (friend, companion, 'City weekend', 'Boston', 5, 5, 3, 96000, 'USD', 'city-sunset'),
      (friend, null, 'Maldives', 'Baa Atoll', 9, 6, 9, 280000, 'USD', 'lagoon-jetty')
    ) t (owner, member, title, place, month, weekday, nights, budget, currency, photo)
  loop
    trip_key := gen_random_uuid();
    first_day := this_month + make_interval(months => trip.month, days => 7);
    first_day := first_day + (7 + trip.weekday - extract(isodow from first_day)::integer) % 7;

    perform set_config('request.jwt.claim.sub', trip.owner::text, true);
    perform public.plan_trip(
      trip_key, trip.title, gen_random_uuid(), trip.place, first_day, first_day + trip.nights,
      trip.budget, trip.currency, today, stock_photo_key => trip.photo
    );
    if trip.title = 'Seychelles' then
      perform public.save_stay(
        gen_random_uuid(), trip_key, 'La Digue', first_day + 7, first_day + 14, 50000, 'GBP'
      );
    end if;
    perform public.accept_invite(trip.member, t.invite_code)
    from public.trips t where t.id = trip_key and trip.member is not null;

    -- `due` is in days from the trip's start, and `paid` lists seats.
    for cost in
      select * from (values
        ('Singapore', 'Flights', 156000, 'GBP'::public.currency_code, -90, null, '{0,1}'::integer[]),
        ('Singapore', 'Hotel', 184000, 'SGD', 0, 'Singapore', '{0,1}'),
        ('Madeira', 'Flights', 19000, 'GBP', -45, null, '{0}'),
        ('Madeira', 'Guest house', 42000, 'EUR', 0, 'Funchal', '{0}'),
        ('Picos de Europa', 'Cottage', 39000, 'EUR', -14, 'Potes', '{0,1}'),
        ('Val Thorens', 'Lift passes', 64000, 'EUR', -60, null, '{0,1}'),
        ('Val Thorens', 'Flights', 51274, 'GBP', -7, null, '{1}'),
        ('Val Thorens', 'Chalet', 150000, 'EUR', 0, 'Val Thorens', '{}'),
        ('Rome', 'Flights', 24000, 'GBP', -54, null, '{}'),
        ('Rome', 'Apartment', 36000, 'GBP', 0, 'Rome', '{}'),
        ('Seychelles', 'Flights', 92000, 'GBP', -58, null, '{}'),
        ('Seychelles', 'Beach villa', 180000, 'GBP', 0, 'Mahé', '{}'),
        ('Seychelles', 'Guest house', 50000, 'GBP', 0, 'La Digue', '{}'),
        ('Morocco', 'Flights', 14000, 'GBP', -25, null, '{}'),
        ('Morocco', 'Desert camp', 26000, 'GBP', 0, 'Merzouga', '{}'),
        ('Sri Lanka', 'Flights', 78000, 'EUR', -80, null, '{}'),
        ('Canyon road trip', 'Camper van', 98000, 'USD', -20, 'Utah', '{}'),
        ('City weekend', 'Hotel', 96000, 'USD', 0, 'Boston', '{}')
      ) c (title, label, amount, currency, due, place, paid)
      where c.title = trip.title
    loop
      declare
        cost_key uuid := gen_random_uuid();
        payer record;
      begin
        perform set_config('request.jwt.claim.sub', trip.owner::text, true);
        perform public.save_cost(
          cost_key, trip_key, cost.label, cost.amount, cost.currency, first_day + cost.due, today,
          (select s.id from public.stays s where s.trip_id = trip_key and s.place = cost.place)
        );
        for payer in
          select * from public.trip_members m where m.trip_id = trip_key and m.seat = any (cost.paid)
        loop
          perform set_config('request.jwt.claim.sub', payer.user_id::text, true);
          perform public.tick_share(
            cost_key, payer.seat, least(first_day + cost.due, updated), from_fund => false
          );
        end loop;
      end;
    end loop;
  end loop;

  perform public.accept_friend_link(planner, l.token)
  from public.friend_links l where l.user_id in (companion, friend);
end $$;
