const car = (x: number, y: number): string => `<rect x="${x}" y="${y}" width="26" height="46" rx="6" fill="#1a47c9"/>`;

/** From the church lot to the house. It has no lettering, since a server may have no fonts. */
export const PARKING_MAP = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
<rect width="800" height="600" fill="#e4efdc"/>
<path d="M0 380H800M320 0V600" stroke="#fff" stroke-width="70"/>
<rect x="40" y="120" width="220" height="200" rx="10" fill="#c9ced6"/>
${[60, 100, 140, 180, 220].map((x) => car(x, 140)).join('')}
<rect x="110" y="215" width="80" height="80" rx="12" fill="#1a47c9"/>
<path d="M137 280V230H155A15 15 0 0 1 155 260H137" fill="none" stroke="#fff" stroke-width="9"/>
<path d="M540 290V190L620 130L700 190V290Z" fill="#ad1118"/>
<rect x="716" y="200" width="44" height="120" rx="6" fill="#4b515c"/>
<path d="M150 320V380H620V310" fill="none" stroke="#0b0d10" stroke-width="8" stroke-dasharray="4 16" stroke-linecap="round"/>
${[400, 520, 640].map((x) => `<rect x="${x}" y="450" width="90" height="80" fill="#d5d0c4"/>`).join('')}
</svg>`;
