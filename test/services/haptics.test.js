import { impactAsync } from "expo-haptics";
import { haptics } from "../../src/services/haptics";

jest.mock("expo-haptics", () => ({
  impactAsync: jest.fn(),
  ImpactFeedbackStyle: { Light: "light", Medium: "medium" },
}));

test.each([
  ["tapLight", "light"],
  ["tapMedium", "medium"],
])("%s plays a %s impact", async (method, style) => {
  impactAsync.mockResolvedValue();
  await haptics[method]();
  expect(impactAsync).toHaveBeenLastCalledWith(style);
});

test("a failed impact is not an error", async () => {
  impactAsync.mockRejectedValue(new Error("no vibrator"));
  await expect(haptics.tapLight()).resolves.toBeUndefined();
});
