import { toSchedule, type Media, type Office } from "@meumocho/contracts";

import { pickColumns } from "../../db/columnPolicy";
import { OWN_OFFICE_COLUMNS, PUBLIC_OFFICE_COLUMNS } from "./officeColumns";
import { computeOfficeFields, type ExtendedOfficeRow } from "./officeRows";

interface OfficeRecord extends ExtendedOfficeRow {
  media: Media[];
  isFavourite: boolean;
  isAddressLocked: boolean;
}

export function toPublicOffice(record: OfficeRecord): Office {
  const { createdAt, isBookable, ratingAvg } = computeOfficeFields(record);
  return {
    ...pickColumns(record, PUBLIC_OFFICE_COLUMNS),
    createdAt,
    isBookable,
    ratingAvg,
    prices: record.prices,
    media: record.media,
    isFavourite: record.isFavourite,
    nickname: null,
    street: null,
    number: null,
    complement: null,
    cep: null,
    lat: record.approximateLat,
    lng: record.approximateLng,
    hasMoved: false,
    arrivalInstructions: null,
    schedule: null,
    unmetPublishChecks: null,
    isSuspended: null,
    isAddressLocked: null,
  };
}

export function toOwnerOffice(record: OfficeRecord): Office {
  return {
    ...toPublicOffice(record),
    ...pickColumns(record, OWN_OFFICE_COLUMNS),
    ...computeOfficeFields(record),
    schedule: toSchedule(record),
    isAddressLocked: record.isAddressLocked,
  };
}
