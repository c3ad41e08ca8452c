create function private.friend_ids(user_id uuid)
returns setof uuid language sql stable rows 10 set search_path = '' as $$
  select case user_id when f.user_a then f.user_b else f.user_a end
  from public.friendships f
  where user_id in (f.user_a, f.user_b) and f.state = 'active'
$$;

create function private.link_owner(token text)
returns public.users language sql stable
return (
  select u from public.friend_links l join public.users u on u.id = l.user_id
  where l.token = lower(private.bare_code(link_owner.token))
);

create function public.preview_friend_link(token text)
returns json language plpgsql security definer set search_path = '' as $$
declare
  sharer public.users := private.link_owner(token);
begin
  perform private.start_guess(auth.uid());
  if sharer.id is null then
    return private.refuse_guess(auth.uid(), 'link_not_found');
  end if;
  return json_build_object(
    'name', sharer.display_name,
    'ownLink', sharer.id = auth.uid(),
    'alreadyFriends', sharer.id in (select private.friend_ids(auth.uid()))
  );
end $$;

create function public.accept_friend_link(user_id uuid, token text)
returns json language plpgsql security definer set search_path = '' as $$
declare
  sharer public.users := private.link_owner(token);
begin
  perform private.start_guess(user_id);
  if sharer.id is null then
    return private.refuse_guess(user_id, 'link_not_found');
  end if;
  perform private.refuse_if(sharer.id = user_id, 'own_link');
  insert into public.friendships (user_a, user_b)
  values (least(user_id, sharer.id), greatest(user_id, sharer.id))
  on conflict (user_a, user_b) do update set state = 'active';
  return json_build_object('id', sharer.id, 'name', sharer.display_name);
end $$;

create function public.end_friendship(friend_id uuid)
returns void language plpgsql security definer set search_path = '' as $$
declare
  caller uuid := private.onboarded(auth.uid());
begin
  update public.friendships f set state = 'removed'
  where f.user_a = least(caller, friend_id) and f.user_b = greatest(caller, friend_id);
end $$;

-- Takes the token that it replaces, so that a retry leaves the new one alone.
create function public.replace_friend_link(token text)
returns void language plpgsql security definer set search_path = '' as $$
declare
  caller uuid := private.onboarded(auth.uid());
begin
  update public.friend_links l set token = default
  where l.user_id = caller and l.token = replace_friend_link.token;
end $$;
