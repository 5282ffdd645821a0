export function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children.filter(Boolean));
  return element;
}

export function addStyles(css) {
  document.head.append(createElement("style", {}, css));
}
