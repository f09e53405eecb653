-- The parties of a payment as they were when it succeeded. Account deletion sets a party's
-- columns to null.
create table receipt_parties (
  payment_id uuid primary key references payments,
  payer_name text,
  payer_tax_id text,
  owner_name text
);

-- Earlier values were not stored, so existing receipts keep the ones that they show today.
insert into receipt_parties (payment_id, payer_name, payer_tax_id, owner_name)
select payments.id, nullif(payers.full_name, ''), payers.tax_id, nullif(owners.full_name, '')
from payments
join offices on offices.id = payments.office_id
join users as payers on payers.id = payments.dentist_id
join users as owners on owners.id = offices.owner_id
where payments.paid_at is not null;
