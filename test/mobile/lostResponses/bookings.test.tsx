import { setUpAppTests } from "../../support/app";
import { CASE_GROUPS } from "./caseGroups";
import { defineLostResponseTests } from "./lostResponseCase";

defineLostResponseTests(setUpAppTests(), CASE_GROUPS.bookings);
