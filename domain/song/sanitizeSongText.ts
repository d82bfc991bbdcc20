import { Buffer } from 'buffer';
import { collapseWhitespace } from '../format/collapseWhitespace';

/** The characters of Windows-1252 at the bytes 0x80 to 0x9F. Its other bytes equal their code points. */
const WINDOWS_1252_HIGH_CHARACTERS =
  '€\x81‚ƒ„…†‡ˆ‰Š‹Œ\x8dŽ\x8f\x90‘’“”•–—˜™š›œ\x9džŸ';
const DOUBLE_ENCODING_MARKER = /[ÂÃÄÅ]|â€/;
/** Stands for bytes that are not valid UTF-8. */
const REPLACEMENT_CHARACTER = '\ufffd';

/** Returns a title or name in composed Unicode, on one line and without control characters. */
export function sanitizeSongText(text: string): string {
  return collapseWhitespace(
    repairDoubleEncoding(text)
      .normalize('NFC')
      .replace(/[\u200b\ufeff]/g, ''),
  );
}

/** Published song tables contain "BeyoncÃ©", which would otherwise be a second artist. */
function repairDoubleEncoding(text: string): string {
  if (!DOUBLE_ENCODING_MARKER.test(text)) {
    return text;
  }
  const codes = Array.from(text, character => {
    const index = WINDOWS_1252_HIGH_CHARACTERS.indexOf(character);
    return index === -1 ? character.charCodeAt(0) : 0x80 + index;
  });
  const decodedText = Buffer.from(codes).toString();
  return codes.every(code => code <= 0xff) &&
    !decodedText.includes(REPLACEMENT_CHARACTER)
    ? decodedText
    : text;
}
