const BULLET = /[-–—−•◦‣⁃∙·・･●○◯■□▪▫◆◇▶►▸➤→★☆>]|[*+＊](?=\s)|\uf0b7|🔹|🔸|👉/;
const NUMBERING =
  /[(（]?[\d０-９]{1,4}(?:[)）、]|[.．](?![\d０-９])|-(?=\s))|[a-z]\)|[①-⑳]|\d\ufe0f?\u20e3/;
const UNCHECKED_BOX = /\[\s?\]|\(\s?\)|[☐▢◻◽⬜❏❑⚪⭕]|🔲|🔳|FALSE(?=\t)/;
const CHECKED_BOX = /\[[xх✓✔]\]|\(x\)|[☑☒✅✓✔]|TRUE(?=\t)/;

/** An optional emoji variation selector, then spaces. */
const MARKER_END = /(?:\ufe0e|\ufe0f)?\s*/;

/** A check box is the last marker, as in "1. - [x]": all text after it is content. */
const LEADING_MARKERS = new RegExp(
  `^(?:(?:${BULLET.source}|${NUMBERING.source})${MARKER_END.source}){0,3}` +
    `(?:(?:${UNCHECKED_BOX.source}|${CHECKED_BOX.source})${MARKER_END.source})?`,
  'i',
);
const CHECKED_MARKER = new RegExp(CHECKED_BOX.source, 'i');
const TRAILING_CHECK_MARK = /[☑✅✓✔]\ufe0f?$/;
const STRIKETHROUGH = /^~~?([^~]+)~~?$/;

/** Removes the bullets, numbering and check marks around a line's content. */
export function removeLineMarkers(line: string): {
  content: string;
  isChecked: boolean;
} {
  const trimmedLine = line.trim();
  const markers = LEADING_MARKERS.exec(trimmedLine)?.[0] ?? '';
  const remainder = trimmedLine.slice(markers.length);
  const content = remainder
    .replace(TRAILING_CHECK_MARK, '')
    .trim()
    .replace(STRIKETHROUGH, '$1');
  return {
    content,
    isChecked: CHECKED_MARKER.test(markers) || content !== remainder,
  };
}
