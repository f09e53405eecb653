-- The office's nickname at payment, for its owner's statement. No receipt shows it.
alter table receipt_parties add office_nickname text;
