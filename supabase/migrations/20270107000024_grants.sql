-- Supabase grants new objects to every API role, so start from nothing.
revoke all on all tables in schema public, private from public, anon, authenticated, service_role;
revoke all on all functions in schema public, private from public, anon, authenticated;

grant select on all tables in schema public to authenticated, service_role;

-- What policies and get_plan call as the user.
grant usage on schema private to authenticated;
grant execute on function
  private.my_trip_ids, private.my_trips, private.my_companions, private.my_friends,
  private.my_friends_trips
to authenticated;

grant execute on function
  public.get_plan, public.start_plan, public.rename_user,
  public.register_device, public.forget_device,
  public.change_currency, public.change_saving, public.update_balance,
  public.save_one_off, public.delete_one_off,
  public.save_leave_plan, public.save_other_leave, public.delete_other_leave, public.set_leave_days,
  public.plan_trip, public.edit_trip, public.set_trip_photo, public.discard_trip,
  public.save_stay, public.delete_stay, public.save_cost, public.delete_cost,
  public.tick_share, public.untick_share, public.mark_already_out,
  public.leave_trip, public.remove_member, public.switch_invite, public.preview_invite,
  public.preview_friend_link, public.end_friendship, public.replace_friend_link
to authenticated;

-- These trust the user id that they are given, so only Edge Functions may call them.
grant execute on function
  public.accept_invite, public.renew_invite, public.accept_friend_link,
  public.photos_to_erase, public.erase_account, public.record_rates
to service_role;
