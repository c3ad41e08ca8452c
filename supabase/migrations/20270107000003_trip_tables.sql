create table public.trips (
  id uuid primary key,
  owner_id uuid not null references public.users,
  title text not null check (private.check_text(title, 60)),
  photo_url text check (private.refuse_if(
    char_length(photo_url) > 500 or photo_url is not null and id::text is distinct from substring(
      photo_url from '^https?://[^/?#@\s\\]+/storage/v1/object/public/trip-photos/([^/]+)/\w[\w.-]*$'
    ),
    'photo_invalid'
  )),
  stock_photo_key text
    check (private.refuse_if(stock_photo_key !~ '^[a-z0-9-]{1,40}$', 'photo_invalid')),
  hue integer not null check (hue between 0 and 7),
  invite_code text not null unique check (invite_code ~ '^[2-9A-HJKMNP-Z]{8}$'),
  invite_active boolean not null default true,
  next_seat integer not null default 0,
  created_at timestamptz not null default now()
);
create index on public.trips (owner_id);

-- Current members only. All that is left of a former one is a seat number on what they paid.
create table public.trip_members (
  trip_id uuid not null references public.trips on delete cascade,
  seat integer not null,
  user_id uuid not null references public.users,
  joined_at timestamptz not null default now(),
  primary key (trip_id, seat),
  unique (user_id, trip_id)
);

-- The part of a membership that other members may not read.
create table public.member_secrets (
  user_id uuid not null,
  trip_id uuid not null,
  -- Null follows the trip's weekdays.
  leave_days numeric check (private.check_range(leave_days, 0, 366, 'leave_days')),
  invite_token text not null default private.new_token(),
  primary key (user_id, trip_id),
  foreign key (user_id, trip_id) references public.trip_members (user_id, trip_id) on delete cascade
);
create index on public.member_secrets (trip_id);

-- In half days: a stay runs from the evening it starts to the morning it ends, and a one-day stay
-- takes the noon between. So stays may meet on a day, yet none is empty.
create function private.stay_span(start_date date, end_date date)
returns int4range language sql immutable
return case
  when start_date < end_date
    then int4range(2 * (start_date - '2000-01-01'), 2 * (end_date - '2000-01-01'), '()')
  else int4range(2 * (start_date - '2000-01-01'), 2 * (start_date - '2000-01-01'), '[]')
end;

create table public.stays (
  id uuid primary key,
  trip_id uuid not null references public.trips on delete cascade,
  place private.label not null,
  start_date private.day not null,
  end_date private.day not null,
  budget bigint not null check (private.refuse_if(budget < 0, 'amount_too_small')),
  currency public.currency_code not null,
  unique (trip_id, id),
  check (private.refuse_if(end_date < start_date, 'end_before_start')),
  check (private.check_amount(budget, currency)),
  exclude using gist (trip_id with =, private.stay_span(start_date, end_date) with &&)
);

create table public.costs (
  id uuid primary key,
  trip_id uuid not null references public.trips on delete cascade,
  stay_id uuid,
  label private.label not null,
  amount bigint not null check (private.refuse_if(amount <= 0, 'amount_too_small')),
  currency public.currency_code not null,
  due_date private.day not null,
  -- The seats that share it. Null is "Everyone".
  split integer[],
  foreign key (trip_id, stay_id) references public.stays (trip_id, id) on delete set null (stay_id),
  check (private.check_amount(amount, currency))
);
create index on public.costs (trip_id);

create table public.cost_shares (
  cost_id uuid not null references public.costs on delete cascade,
  seat integer not null,
  -- Copied from the cost, so that its policy needs no join.
  trip_id uuid not null,
  amount bigint not null default 0 check (amount >= 0),
  paid bigint not null default 0 check (paid >= 0),
  paid_date private.day,
  primary key (cost_id, seat)
);
create index on public.cost_shares (trip_id);

create table public.fund_entries (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references public.users on delete cascade,
  kind text not null check (kind in ('payment', 'one-off')),
  date private.day not null,
  amount bigint not null,
  label private.label not null,
  cost_id uuid references public.costs on delete set null,
  -- The share's `paid` before and after this payment, so that a top-up can be undone separately.
  paid_before bigint not null default 0,
  paid_up_to bigint,
  by_owner boolean not null default false,
  -- Inside the opening balance. Kept so that an untick knows what was taken.
  settled boolean not null default false,
  check ((kind = 'payment') = (paid_up_to is not null))
);
create index on public.fund_entries (user_id);
create index on public.fund_entries (cost_id) where cost_id is not null;
