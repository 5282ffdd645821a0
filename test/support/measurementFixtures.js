/** 9.000 m², with an edge length of 22.200 m. */
export const FRONT = { shape: "rectangle", label: "Front", dimensions: { a: "120", b: "250" }, pieceCount: 3 };
