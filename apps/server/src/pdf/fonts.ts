interface Typeface {
  family: string;
  /** The code points that call for it. Without them, it is always loaded. */
  ranges?: [number, number][];
  bold?: boolean;
}

const TYPEFACES: Typeface[] = [
  { family: 'Noto Sans', bold: true },
  { family: 'Courier Prime', bold: true },
  {
    family: 'Noto Sans Arabic',
    bold: true,
    ranges: [
      [0x0600, 0x08ff],
      [0xfb50, 0xfeff],
    ],
  },
  {
    family: 'Noto Sans Hebrew',
    bold: true,
    ranges: [
      [0x0590, 0x05ff],
      [0xfb1d, 0xfb4f],
    ],
  },
  { family: 'Noto Sans Devanagari', bold: true, ranges: [[0x0900, 0x097f]] },
  { family: 'Noto Sans Bengali', ranges: [[0x0980, 0x09ff]] },
  { family: 'Noto Sans Tamil', ranges: [[0x0b80, 0x0bff]] },
  { family: 'Noto Sans Thai', ranges: [[0x0e00, 0x0e7f]] },
  { family: 'Noto Sans Armenian', ranges: [[0x0530, 0x058f]] },
  { family: 'Noto Sans Gurmukhi', ranges: [[0x0a00, 0x0a7f]] },
  { family: 'Noto Sans Gujarati', ranges: [[0x0a80, 0x0aff]] },
  { family: 'Noto Sans Telugu', ranges: [[0x0c00, 0x0c7f]] },
  { family: 'Noto Sans Kannada', ranges: [[0x0c80, 0x0cff]] },
  { family: 'Noto Sans Malayalam', ranges: [[0x0d00, 0x0d7f]] },
  { family: 'Noto Sans Sinhala', ranges: [[0x0d80, 0x0dff]] },
  { family: 'Noto Sans Lao', ranges: [[0x0e80, 0x0eff]] },
  { family: 'Noto Sans Myanmar', ranges: [[0x1000, 0x109f]] },
  { family: 'Noto Sans Georgian', ranges: [[0x10a0, 0x10ff]] },
  { family: 'Noto Sans Ethiopic', ranges: [[0x1200, 0x139f]] },
  { family: 'Noto Sans Khmer', ranges: [[0x1780, 0x17ff]] },
  {
    family: 'Noto Sans SC',
    ranges: [
      [0x2190, 0x27bf],
      [0x2e80, 0x9fff],
      [0xf900, 0xfaff],
      [0xff00, 0xffef],
    ],
  },
  {
    family: 'Noto Sans KR',
    ranges: [
      [0x1100, 0x11ff],
      [0x3130, 0x318f],
      [0xac00, 0xd7af],
    ],
  },
  // In outline, which suits a black-and-white printer.
  {
    family: 'Noto Emoji',
    ranges: [
      [0x200d, 0x200d],
      [0x203c, 0x2b55],
      [0xfe0f, 0xfe0f],
      [0x1f000, 0x1faff],
      [0xe0020, 0xe007f],
    ],
  },
];

/** Each font file, with the package path that the build copies it from. */
export const FONTS = TYPEFACES.flatMap(({ family, ranges, bold }) =>
  (bold ? ['400Regular', '700Bold'] : ['400Regular']).map((style) => {
    const file = `${family.replaceAll(' ', '')}_${style}.ttf`;
    return {
      family,
      ranges,
      file,
      weight: Number.parseInt(style, 10),
      source: `@expo-google-fonts/${family.toLowerCase().replaceAll(' ', '-')}/${style}/${file}`,
    };
  }),
);
