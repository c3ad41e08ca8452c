begin;
create extension if not exists pgtap with schema extensions;
select plan(6);

-- A local stack may add functions of its own, named with a leading underscore.
create temporary view ours as
select oid, proname, pronamespace::regnamespace::text as schema, prosecdef, proconfig from pg_proc
where pronamespace in ('public'::regnamespace, 'private'::regnamespace) and proname !~ '^_';

select is_empty(
  $$ select tablename from pg_tables where schemaname = 'public' and not rowsecurity $$,
  'every table has row-level security'
);
select is_empty(
  $$ select table_name, grantee, privilege_type from information_schema.table_privileges
     where table_schema in ('public', 'private') and grantee in ('PUBLIC', 'anon', 'authenticated')
       and (table_schema, grantee, privilege_type) <> ('public', 'authenticated', 'SELECT') $$,
  'clients may only select, and only when signed in'
);
select is_empty(
  $$ select proname from ours where has_function_privilege('anon', oid, 'execute') $$,
  'no function is open to someone signed out'
);
select is_empty(
  $$ select proname from ours where schema = 'private' and proname !~ '^my_'
       and has_function_privilege('authenticated', oid, 'execute') $$,
  'of the private functions, users may run only those about themselves'
);
select is_empty(
  $$ select proname from ours where prosecdef and ('search_path=""' = any (proconfig)) is not true $$,
  'every security definer has an empty search path'
);
select isnt_definer('public', 'get_plan', array['date'], 'the plan is read as the caller');

select * from finish();
rollback;
