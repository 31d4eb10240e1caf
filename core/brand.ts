export const BRAND = { name: 'Salver', blue: '#2563EB', white: '#FFFFFF' } as const;

/** The mark, a tray under a cloche: one even-odd path, white on a rounded blue square. */
export const MARK = {
  size: 64,
  radius: 15,
  path: [
    'M32 13.5a3.25 3.25 0 1 1 0 6.5a3.25 3.25 0 0 1 0-6.5z',
    'M14 39.5a18 18 0 0 1 36 0z',
    'M19.6 34.2a1.2 1.2 0 0 0 2.2 1a11.2 11.2 0 0 1 6.3-6.1a1.2 1.2 0 0 0-.8-2.2a13.6 13.6 0 0 0-7.7 7.3z',
    'M11 42h42a1.6 1.6 0 0 1 1 2.9l-2 1.6a6 6 0 0 1-3.7 1.3h-32.6a6 6 0 0 1-3.7-1.3l-2-1.6a1.6 1.6 0 0 1 1-2.9z',
  ].join(''),
} as const;

/** The mark as an SVG element, `size` pixels wide. */
export const markSvg = (size: number): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 ${MARK.size} ${MARK.size}">` +
  `<rect width="${MARK.size}" height="${MARK.size}" rx="${MARK.radius}" fill="${BRAND.blue}"/>` +
  `<path d="${MARK.path}" fill="${BRAND.white}" fill-rule="evenodd"/></svg>`;
