import { listAllPriceItems } from "../db/priceItemLists";
import { toCalendarDate } from "../domain/calendarDate";
import { TEMP_DIRECTORY } from "../domain/storagePaths";
import { buildPriceListCsv } from "../formats/priceList/csvExport";

/** Hands the whole price list, inactive items included, to the share sheet as a CSV file. */
export async function exportPriceList({ db, services, format }) {
  const bytes = await buildPriceListCsv(await listAllPriceItems(db), format);
  const path = `${TEMP_DIRECTORY}/${format.t("priceFile.fileName")}-${toCalendarDate(db.getNow())}.csv`;
  await services.files.writeBytes(path, bytes);
  await services.sharing.shareFile({ path, mimeType: "text/csv", title: format.t("priceList.title") });
}
