import { html, quoteCssString, renderMultilineText } from "../../src/documents/markup";

test("an interpolated value is escaped", () => {
  expect(html`<p>${`<b>&"'`}</p>`.source).toBe("<p>&lt;b&gt;&amp;&quot;&#39;</p>");
});

test("a nested template is not escaped again", () => {
  expect(html`<p>${["<", html`<i>${"&"}</i>`]}</p>`.source).toBe("<p>&lt;<i>&amp;</i></p>");
});

test("null and false are omitted, and zero is kept", () => {
  expect(html`<p>${null}${false}${0}</p>`.source).toBe("<p>0</p>");
});

test("every kind of line break becomes a br element", () => {
  expect(renderMultilineText("a\r\n<b>\nc\rd").source).toBe("a<br>&lt;b&gt;<br>c<br>d");
});

test("a CSS string cannot end itself or the style element", () => {
  expect(quoteCssString('a"\\\n</style>')).toBe('"a\\22 \\5c  \\3c /style\\3e "');
});
