-- The rows that buildRenewalReminders writes, for the series that are already confirmed.
insert into reminders (booking_id, type, due_at)
select id, 'renewal_reminder',
  ((starts_at at time zone time_zone)::date - 7 + time '10:00') at time zone time_zone
from bookings
where status = 'confirmed'
  and starts_at >= (
    select min(series.starts_at) + interval '168 hours'
    from bookings as series
    where series.payment_id = bookings.payment_id
  );
