create extension if not exists pgcrypto with schema extensions;
create extension if not exists btree_gist with schema extensions;

-- Not exposed by the API.
create schema private;

-- Returns true when it does not raise, so that a check constraint can refuse by name too.
create function private.refuse_if(refused boolean, code text, detail text default '')
returns boolean language plpgsql set search_path = '' as $$
begin
  if refused then
    raise exception using message = code, detail = detail;
  end if;
  return true;
end $$;

create type public.currency_code as enum (
  'USD', 'EUR', 'GBP', 'JPY', 'AUD', 'CAD', 'CHF', 'CNY', 'HKD', 'NZD',
  'SEK', 'NOK', 'DKK', 'SGD', 'ZAR', 'INR', 'MXN', 'BRL', 'THB', 'AED'
);

create domain private.day as date
  check (private.refuse_if(value not between '2000-01-01' and '2099-12-31', 'date_limit'));

create function private.check_text(content text, longest integer)
returns boolean language plpgsql set search_path = '' as $$
begin
  return private.refuse_if(content !~ '\S', 'text_blank')
    and private.refuse_if(char_length(content) > longest, 'text_limit', longest::text);
end $$;

create domain private.label as text check (private.check_text(value, 80));

create function private.trimmed(content text)
returns text language sql immutable
return regexp_replace(coalesce(content, ''), '^\s+|\s+$', '', 'g');

-- NaN sorts above every number, so the upper bound refuses it too.
create function private.check_range(number numeric, low numeric, high numeric, field text)
returns boolean language sql
return private.refuse_if(number not between low and high, 'out_of_range', field);

create function private.minor_per_unit(currency public.currency_code)
returns bigint language sql immutable
return case currency when 'JPY' then 1 else 100 end;

create function private.check_amount(amount numeric, currency public.currency_code)
returns boolean language sql
return private.refuse_if(
  abs(amount) > 999999999 * private.minor_per_unit(currency), 'amount_limit', '999999999'
);

create function private.new_token()
returns text language sql
return encode(extensions.gen_random_bytes(16), 'hex');
