const figure = (x: number, y: number, size: number): string =>
  `<g transform="translate(${x} ${y}) scale(${size})"><circle r="9"/><path d="M0 9v30m0-22-14 12m14-12 14-8M0 39l-10 24m10-24 10 24"/></g>`;

const SKETCHES = {
  '2A': `<path d="M0 150h320M230 25h70v60h-70zM265 25v60M70 112h150M82 112v38M208 112v38M130 112a12 12 0 0 1 24 0"/>${figure(48, 68, 1.3)}${figure(178, 66, 0.7)}${figure(245, 94, 0.9)}`,
  '2B': '<path d="M178 62q-26 18-30 50h22q2-26 16-40z" fill="#ffd98a" stroke="none"/><path d="M172 46l92-34 22 58-92 34zM88 112h132a66 46 0 0 1-132 0M0 160h320"/>',
  '2C': `<path d="M170 20h120v110H170zM230 20v110M170 75h120M0 150h320"/>${figure(105, 62, 1.7)}`,
  '4A': `<path d="M0 50h50v25h40v25h40v25h40v25h150"/><path d="M126 47l170 55v48z" fill="#ffe9a8" stroke="none"/>${figure(110, 37, 1)}`,
  '4B': `<path d="M215 45l26 26-26 46-26-46z" fill="#ffb3ad"/><path d="M0 160h320M170 160v-42h90v42M268 160v-70h44v70"/>${figure(120, 58, 1.6)}`,
  '4C': '<path d="M70 80h150v80H70zM70 80l40-36h150l-40 36M220 160l40-36V44"/><path d="M120 66q40-14 84-8M60 40h1M92 22h1M280 30h1M40 70h1" stroke="#8b909a"/>',
  '6A': `<path d="M0 162h320M60 162 95 18h140l35 144M150 18l-22 96h44l18-96"/>${figure(156, 72, 1)}`,
  '7A': `<circle cx="272" cy="52" r="36" fill="#c3e9c0"/><path d="M0 120h320M272 88v44"/><path d="M95 135h100l22 28H73z" fill="#ffb3ad"/>${figure(56, 88, 1.05)}${figure(226, 92, 1)}`,
  '7B': '<path d="M0 105h320v75H0z" fill="#ffb3ad" stroke="none"/><path d="M122 32h76v116h-76z" fill="#fff"/><path d="M160 56l18 18-18 34-18-34zM138 128h44"/>',
  '9A': `<circle cx="235" cy="85" r="48" fill="#ffd98a" stroke="none"/><path d="M0 160q160-35 320 0M225 20l24 24-24 42-24-42zM225 86Q160 125 82 112"/>${figure(72, 106, 0.7)}`,
};

/** Storyboard frames as SVG, by the label of their shot. */
export const STORYBOARD = Object.entries(SKETCHES).map(([label, sketch]) => ({
  label,
  svg: `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="360" viewBox="0 0 320 180"><path d="M0 0h320v180H0z" fill="#f6f3ea"/><g fill="none" stroke="#222" stroke-width="3" stroke-linecap="round" stroke-linejoin="round">${sketch}</g></svg>`,
}));
