/**
 * Records every hand-off in `shares` as `{ target, path, fileName, mimeType, title, text, phone }`, and every opened
 * chat in `chats`. `canTargetWhatsApp` is true on Android; on iOS a file always goes through the share sheet.
 */
export function createFakeSharing({ files, canTargetWhatsApp, onShare = () => {} }) {
  const shares = [];
  const chats = [];
  let isInstalled = true;

  async function recordShare(share) {
    if (!(await files.exists(share.path))) throw new Error(`No file to share at path ${share.path}`);
    shares.push({ ...share, fileName: share.path.split("/").pop() });
    onShare(shares.at(-1));
  }

  return {
    shares,
    chats,
    setWhatsAppInstalled(value) {
      isInstalled = value;
    },
    isWhatsAppInstalled: async () => isInstalled,
    shareFile: ({ path, mimeType, title }) => recordShare({ target: "shareSheet", path, mimeType, title }),

    async sendToWhatsApp({ path, text, phone }) {
      const target = canTargetWhatsApp && isInstalled ? "whatsapp" : "shareSheet";
      await recordShare({ target, path, mimeType: "application/pdf", text, phone });
      return target;
    },

    async openWhatsAppChat({ text, phone }) {
      if (!isInstalled) return false;
      chats.push({ text, phone });
      onShare({ target: "whatsappChat", text, phone });
      return true;
    },
  };
}
