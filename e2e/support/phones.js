/** An iPhone 14 with its notch and home bar, and the smallest supported screen. */
export const PHONES = [
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
];

export const LARGE_FONT_SCALE = 2;

const sessions = new WeakMap();

export async function emulatePhone(page, { width, height, insets }) {
  if (!sessions.has(page)) sessions.set(page, await page.context().newCDPSession(page));
  await sessions.get(page).send("Emulation.setSafeAreaInsetsOverride", { insets });
  await page.setViewportSize({ width, height });
}
