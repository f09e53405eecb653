-- { date, visits, omittedVisitCount }, for an agenda_reminder. Each visit has a dentistName, which
-- is erased when the dentist deletes their account.
alter table notifications add agenda jsonb;

create unique index on notifications (user_id, (agenda ->> 'date')) where agenda is not null;
