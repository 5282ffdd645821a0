import { getCellText } from "../../domain/priceSheet";
import { normalizeSearchText } from "../../domain/searchText";
import { MAX_LEADING_ROWS } from "./limits";

const MIN_HEADER_FIELDS = 2;
const MAX_TITLE_LENGTH = 80;
const IGNORED_TITLE =
  /\b(total|toplam|code|kod|kodu|sku|id|no|date|tarih|tarihi|discount|iskonto|1000?)\b|^(vat|tax|kdv)\b(?!.*(price|fiyat))/;

// A title belongs to the first rule that matches it. Among the titles of one field, the lowest rank wins.
// The currency rule precedes the ignored titles, which would take "Currency code".
const TITLE_RULES = [
  {
    field: "currency",
    rank: 0,
    pattern: /^(currency( code)?|para (birimi|br)|doviz( cinsi| turu| birimi| kodu)?|p ?b)$/,
  },
  { field: null, pattern: IGNORED_TITLE },
  { field: "wastePct", rank: 0, pattern: /^(default )?(waste|wastage|fire|zayiat)( ?(pct|percent|rate|orani|payi))?$/ },
  // A bare "Minimum" is a supplier's smallest order, which must not be billed for every piece.
  { field: "minimumQuantity", rank: 0, pattern: /^(minimum (billed )?per piece|parca basina asgari( miktar)?)$/ },
  { field: "active", rank: 0, pattern: /^(active|aktif)$/ },
  { field: "kind", rank: 0, pattern: /^(item |kalem |urun )?(kind|type|tur|turu|tip|tipi)$/ },
  { field: "kind", rank: 1, pattern: /^(category|group|kategori|grup)$/ },
  { field: "unitPrice", rank: 0, pattern: /price|fiyat/ },
  { field: "unitPrice", rank: 1, pattern: /\b(cost|ucret|ucreti|bedel|bedeli|maliyet)\b|^(unit )?rate$/ },
  { field: "unit", rank: 0, pattern: /^(units?( of measure(ment)?)?|uom|(olcu |satis )?(birimi?|brm?))$/ },
  {
    field: "name",
    rank: 0,
    pattern: /^(item|product|material|urun|urunun|malzeme|stok|kalem)? ?(name|ad|adi|isim|ismi)$/,
  },
  { field: "name", rank: 1, pattern: /^(product|material|service|urun|malzeme|kalem|hizmet)$|\b(cinsi|tanim|tanimi)$/ },
  { field: "name", rank: 2, pattern: /\b(description|aciklama|aciklamasi)\b/ },
  { field: "name", rank: 3, pattern: /^(item|article)s?$|\b(name|adi)\b/ },
];

function findTitleRule(cell) {
  const title = normalizeSearchText(getCellText(cell).slice(0, MAX_TITLE_LENGTH))
    .replace(/[^a-z0-9]+/g, " ")
    .trim();
  return TITLE_RULES.find(({ pattern }) => pattern.test(title));
}

/** Returns a map from each recognised field to the indexes of the columns whose titles fit it best. */
function findCandidates(cells) {
  const candidates = new Map();
  cells.forEach((cell, columnIndex) => {
    const rule = findTitleRule(cell);
    if (!rule?.field) return;
    const best = candidates.get(rule.field);
    if (!best || rule.rank < best.rank) candidates.set(rule.field, { rank: rule.rank, indexes: [columnIndex] });
    else if (rule.rank === best.rank) best.indexes.push(columnIndex);
  });
  return candidates;
}

/**
 * Finds the leading row with the most recognised titles. Returns `{ headerIndex, fieldCount, columns }`, where
 * `columns` maps each field to a column index, and `headerIndex` is -1 without a header.
 */
export function findHeader(rows) {
  let header = { headerIndex: -1, fieldCount: 0, columns: {} };
  rows.slice(0, MAX_LEADING_ROWS).forEach(({ cells }, headerIndex) => {
    const candidates = findCandidates(cells);
    if (candidates.size < MIN_HEADER_FIELDS || candidates.size <= header.fieldCount) return;
    // Of several price columns, such as buying and selling, only the user knows the right one.
    const entries = [...candidates]
      .filter(([field, { indexes }]) => field !== "unitPrice" || indexes.length === 1)
      .map(([field, { indexes }]) => [field, indexes[0]]);
    header = { headerIndex, fieldCount: candidates.size, columns: Object.fromEntries(entries) };
  });
  return header;
}
