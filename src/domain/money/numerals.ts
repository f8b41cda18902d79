// The zero of each script's run of ten digits, from Arabic to full-width, Chakma and Adlam.
// prettier-ignore
const ZEROS = [
  0x660, 0x6f0, 0x7c0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6,
  0xd66, 0xe50, 0xed0, 0xf20, 0x1040, 0x17e0, 0x1c50, 0xff10, 0x11136, 0x1e950,
];

const MARKS: Readonly<Record<string, string>> = {
  '٫': '.',
  '．': '.',
  '，': ',',
  '،': ',',
  '٬': "'",
  '⹁': "'",
  '’': "'",
  '‘': "'",
  '−': '-',
  '–': '-',
  '－': '-',
};

const DIRECTION_MARK = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/;

function plainCharacter(character: string): string {
  const code = character.codePointAt(0) ?? 0;
  if (code > 0x1f && code < 0x7f) return character;
  if (DIRECTION_MARK.test(character)) return '';
  if (character.trim() === '') return ' ';
  const zero = ZEROS.find((start) => code >= start && code <= start + 9);
  return zero === undefined ? (MARKS[character] ?? character) : String(code - zero);
}

/** Rewrites any script's digits, marks and spaces as their ASCII equals. */
export function plainNumerals(text: string): string {
  return Array.from(text, plainCharacter).join('').trim();
}

/** A typed whole number, or NaN. */
export function parseCount(text: string): number {
  const plain = plainNumerals(text);
  return /^\d{1,6}$/.test(plain) ? Number(plain) : NaN;
}
