function figure(x: number, y: number, fill: string): string {
  return `<g transform="translate(${x} ${y})" fill="${fill}"><path d="M-38 190v-110q0-44 38-44t38 44v110z"/><circle r="27"/></g>`;
}

/** How a group should stand, as a photographer might sketch it: rows from the back, with the couple in the middle. */
export function groupSketch(rows: readonly number[]): string {
  const figures = rows.flatMap((size, row) =>
    Array.from({ length: size }, (_, place) => {
      const offset = place - (size - 1) / 2;
      const couple = row === rows.length - 1 && Math.abs(offset) < 1;
      return figure(320 + 84 * offset, 180 + 64 * row, couple ? '#fff' : '#aeb8c6');
    }),
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="480"><rect width="640" height="480" fill="#ece9e1"/><g stroke="#30343b" stroke-width="5"><path d="M110 370V230a210 190 0 0 1 420 0v140M0 370h640" fill="#d5e0cd"/>${figures.join('')}</g></svg>`;
}
