import { buildSearchKey, buildSortKey, getSearchTerms, normalizeSearchText } from "../../src/domain/searchText";

test.each(["IŞIK", "Işık", "İŞİK", "isik"])("%s normalizes to isik", (text) => {
  expect(normalizeSearchText(text)).toBe("isik");
});

test("accents are removed and white space is collapsed", () => {
  expect(normalizeSearchText("  Harbour   Café ")).toBe("harbour cafe");
});

test("a search key drops the spaces and punctuation inside each field", () => {
  expect(buildSearchKey("34 ABC-123", "", "Balkon")).toBe("34abc123 balkon");
});

test("a query splits into terms without punctuation", () => {
  expect(getSearchTerms(" Q-2027  %Çam ")).toEqual(["q2027", "cam"]);
});

test("sort keys compare numbers by value", () => {
  expect(buildSortKey("Glass 8 mm") < buildSortKey("Glass 10 mm")).toBe(true);
});
