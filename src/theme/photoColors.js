/** The colours of the photo editor's backdrop and of annotations. They are the same in both themes and in exports. */
export const photoColors = {
  annotations: ["#2563EB", "#7C3AED", "#BE185D", "#B45309", "#0E7490"],
  foreground: "#FFFFFF",
  caption: "rgba(28, 28, 30, 0.88)",
  backdrop: "#000000",
  control: "#2C2C2E",
};
