-- Every amount is a whole number of its currency's minor units.

create table public.users (
  id uuid primary key references auth.users on delete cascade,
  email text not null,
  display_name text not null check (private.check_text(display_name, 40)),
  home_currency public.currency_code not null,
  created_at timestamptz not null default now()
);

create table public.fund_plans (
  user_id uuid primary key references public.users on delete cascade,
  opening_balance bigint not null,
  opening_date private.day not null,
  monthly_saving bigint not null check (private.refuse_if(monthly_saving < 0, 'amount_too_small')),
  saving_day integer not null check (private.check_range(saving_day, 1, 28, 'saving_day')),
  -- monthly_saving counts after this day, and saved_earlier is what was saved up to it.
  saving_after date not null,
  saved_earlier bigint not null default 0
);

create table public.leave_plans (
  user_id uuid primary key references public.users on delete cascade,
  annual_days numeric not null check (private.check_range(annual_days, 0, 365, 'annual_days')),
  earned_per_month numeric not null
    check (private.check_range(earned_per_month, 0, 10, 'earned_per_month')),
  year_start_month integer not null
    check (private.check_range(year_start_month, 1, 12, 'year_start_month')),
  -- Wide enough for a century of allowances, or deficits, carried in full.
  carried_over numeric not null
    check (private.check_range(carried_over, -36600, 36600, 'carried_over')),
  carried_into date not null check (private.refuse_if(
    carried_into not between '1999-01-01' and '2099-12-31', 'date_limit'
  )),
  -- Null carries everything.
  carry_limit numeric default 0 check (private.check_range(carry_limit, 0, 36600, 'carry_limit'))
);

create table public.leave_entries (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references public.users on delete cascade,
  date private.day not null,
  days numeric not null check (
    private.check_range(days, -366, 366, 'days')
    and private.refuse_if(days = 0, 'out_of_range', 'days')
  ),
  label private.label not null
);
create index on public.leave_entries (user_id);

create table public.friend_links (
  user_id uuid primary key references public.users on delete cascade,
  token text not null unique default private.new_token()
);

create table public.friendships (
  user_a uuid not null references public.users on delete cascade,
  user_b uuid not null references public.users on delete cascade,
  state text not null default 'active' check (state in ('active', 'removed')),
  created_at timestamptz not null default now(),
  primary key (user_a, user_b),
  check (user_a < user_b)
);
create index on public.friendships (user_b);

create table public.device_tokens (
  push_token text primary key check (private.check_text(push_token, 512)),
  user_id uuid not null references public.users on delete cascade,
  platform text not null check (
    private.refuse_if(platform not in ('ios', 'android', 'web'), 'out_of_range', 'platform')
  )
);
create index on public.device_tokens (user_id);
