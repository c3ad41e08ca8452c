-- Public, so a photo opens for anyone who has its address. SVG is left out as it can carry scripts.
insert into storage.buckets (id, name, public, file_size_limit, allowed_mime_types)
values (
  'trip-photos', 'trip-photos', true, 5 * 1024 * 1024, array['image/jpeg', 'image/png', 'image/webp']
)
on conflict (id) do nothing;

create policy trip_owner on storage.objects for all to authenticated
using (
  bucket_id = 'trip-photos' and substring(name from '^([^/]+)/[^/]+$') = any (array(
    select t.id::text from public.trips t where t.owner_id = (select auth.uid())
  ))
);
