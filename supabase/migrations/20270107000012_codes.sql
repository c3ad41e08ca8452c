create function private.new_invite_code()
returns text language plpgsql set search_path = '' as $$
declare
  alphabet constant text := '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
  code text;
begin
  loop
    -- Five bits a character. The 32nd value has no character and is drawn again, so none is likelier.
    select string_agg(substr(alphabet, get_byte(bytes, n) % 32 + 1, 1), '') into code
    from extensions.gen_random_bytes(8) bytes, generate_series(0, 7) n;
    if length(code) = 8 and not exists (select from public.trips t where t.invite_code = code) then
      return code;
    end if;
  end loop;
end $$;

create function private.replace_invite(trip_id uuid)
returns void language plpgsql set search_path = '' as $$
#variable_conflict use_variable
begin
  update public.trips t set invite_code = private.new_invite_code() where t.id = trip_id;
  update public.member_secrets s set invite_token = default where s.trip_id = trip_id;
end $$;

-- Drops spaces and every kind of dash that a keyboard or a messaging app may put in.
create function private.bare_code(typed text)
returns text language sql immutable
return regexp_replace(typed, '[\s\u00a0\u2010-\u2015-]', '', 'g');

create table private.wrong_codes (
  user_id uuid not null references public.users on delete cascade,
  tried_at timestamptz not null default now()
);
create index on private.wrong_codes (user_id);

-- Guesses are taken one at a time, so that a burst cannot slip under the limit.
create function private.start_guess(user_id uuid)
returns void language plpgsql set search_path = '' as $$
#variable_conflict use_variable
begin
  perform pg_advisory_xact_lock(hashtextextended(private.onboarded(user_id)::text, 0));
  -- Being a write, this also stops a read-only request, in which a wrong guess could not be counted.
  delete from private.wrong_codes w
  where w.user_id = user_id and w.tried_at <= now() - interval '10 minutes';
  perform private.refuse_if(count(*) >= 10, 'wrong_code_limit', '10')
  from private.wrong_codes w where w.user_id = user_id;
end $$;

-- Raising would roll the count back, so this gives the status and body of a refusal and commits.
create function private.refuse_guess(user_id uuid, code text)
returns json language plpgsql set search_path = '' as $$
begin
  insert into private.wrong_codes (user_id) values (user_id);
  perform set_config('response.status', '400', true);
  return json_build_object('code', 'P0001', 'message', code, 'details', '', 'hint', null);
end $$;
