/** Reads the preview's URL parameters, which docs/testing.md lists. */
export function readPreviewOptions() {
  const params = new URLSearchParams(window.location.search);
  return {
    data: params.get("data") ?? "empty",
    locale: params.get("locale") ?? navigator.language,
    now: params.has("now") ? new Date(params.get("now")) : undefined,
    fontScale: Number(params.get("fontScale") ?? 1),
    shareLike: params.get("shareLike") ?? "android",
    isWhatsAppInstalled: params.get("whatsApp") !== "missing",
    isCameraDenied: params.get("camera") === "denied",
    areNotificationsDenied: params.get("notifications") === "denied",
    isStorageFull: params.get("storage") === "full",
    readFault: params.get("reads"),
    readMatch: params.get("readMatch") ?? "",
    isAutomated: params.has("automated"),
  };
}
