import { customersSchema } from "./001/customers";
import { measurementsSchema } from "./001/measurements";
import { photosSchema } from "./001/photos";
import { priceListSchema } from "./001/priceList";
import { quotesSchema } from "./001/quotes";
import { settingsSchema } from "./001/settings";

/** The SQL that takes a database from `user_version` N to N + 1 is at index N. A released entry never changes. */
export const MIGRATIONS = [
  [settingsSchema, customersSchema, measurementsSchema, priceListSchema, quotesSchema, photosSchema].join(""),
];
