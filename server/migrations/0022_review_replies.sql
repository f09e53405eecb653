create table review_replies (
  review_id uuid primary key references reviews on delete cascade,
  -- The owner of the reviewed office.
  author_id uuid not null references users,
  text text not null check (char_length(text) <= 1000),
  created_at timestamptz not null,
  -- Set by the operator. A hidden reply cannot be edited.
  hidden_at timestamptz
);

create index on review_replies (author_id);

alter table reports
  -- The report is about the reply to review_id.
  add is_about_reply boolean not null default false,
  add check (review_id is not null or not is_about_reply),
  drop constraint reports_resolution_check,
  add constraint reports_resolution_check
    check (resolution in ('dismissed', 'review_hidden', 'reply_hidden', 'office_suspended'));

drop index reports_reporter_id_office_id_review_id_idx;
create unique index reports_one_open_per_target
  on reports (reporter_id, office_id, review_id, is_about_reply) nulls not distinct
  where resolved_at is null;
