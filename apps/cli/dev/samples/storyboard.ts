const figure = (x: number, y: number, size: number): string =>
  `<g transform="translate(${x} ${y}) scale(${size})"><circle r="9"/><path d="M0 9v30m0-22-14 12m14-12 14-8M0 39l-10 24m10-24 10 24"/></g>`;

const SKETCHES = {
  '2C': `<path d="M170 20h120v110H170zM230 20v110M170 75h120M0 150h320"/>${figure(105, 62, 1.7)}`,
  '4A': `<path d="M0 50h50v25h40v25h40v25h40v25h150"/><path d="M126 47l170 55v48z" fill="#ffe9a8" stroke="none"/>${figure(110, 37, 1)}`,
  '9A': `<circle cx="235" cy="85" r="48" fill="#ffd98a" stroke="none"/><path d="M0 160q160-35 320 0M225 20l24 24-24 42-24-42zM225 86Q160 125 82 112"/>${figure(72, 106, 0.7)}`,
};

/** Storyboard frames as SVG, by the label of their shot. */
export const STORYBOARD = Object.entries(SKETCHES).map(([label, sketch]) => ({
  label,
  svg: `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="360" viewBox="0 0 320 180"><path d="M0 0h320v180H0z" fill="#f6f3ea"/><g fill="none" stroke="#222" stroke-width="3" stroke-linecap="round" stroke-linejoin="round">${sketch}</g></svg>`,
}));
