/** Runs in the browser. Returns one message for each word split across lines and each truncated amount or number. */
export function findTextProblems() {
  // A line may break after a hyphen or a slash that stands before a letter, but not inside a quote number.
  const WORD_PATTERN = /[^\s/-]+(?:[/-](?=R?\d)[^\s/-]+)*/gu;
  const AMOUNT_OR_QUOTE_NUMBER_PATTERN = /\d[.,]\d\d(?!\d)|\d{4}-\d{4}/;

  function listLineBoxes(textNode, { 0: word, index }) {
    const range = new Range();
    range.setStart(textNode, index);
    range.setEnd(textNode, index + word.length);
    return [...range.getClientRects()].filter((box) => box.width > 0);
  }

  function findWordProblem(textNode, match) {
    const [word] = match;
    const boxes = listLineBoxes(textNode, match);
    if (boxes.length === 0) return false;
    const frame = textNode.parentElement.closest("[dir=auto]").getBoundingClientRect();
    const isTruncated = boxes.some((box) => box.right > frame.right + 1 || box.top + box.height / 2 > frame.bottom);
    if (isTruncated) return AMOUNT_OR_QUOTE_NUMBER_PATTERN.test(word) && `"${word}" is truncated`;
    return boxes.at(-1).top > boxes[0].top + 1 && `word "${word}" breaks across lines`;
  }

  const texts = [...document.querySelectorAll("[dir=auto]:not(input, textarea), [dir=auto] span")].filter(
    (element) => element.checkVisibility({ opacityProperty: true }) && !element.closest("[inert]"),
  );
  return texts
    .flatMap((element) => [...element.childNodes].filter((node) => node.nodeType === Node.TEXT_NODE))
    .flatMap((textNode) => [...textNode.data.matchAll(WORD_PATTERN)].map((match) => findWordProblem(textNode, match)))
    .filter(Boolean);
}
