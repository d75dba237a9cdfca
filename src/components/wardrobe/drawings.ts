import type { Colour, Shape } from '@/domain/wardrobe/likeness';

/** Cloth looks the same in both themes. `seam` shows on it, and `backdrop` tints the tile behind it. */
export const CLOTHS: Record<Colour, { fill: string; seam: string; backdrop: string }> = {
  black: { fill: '#26272B', seam: '#7C7F89', backdrop: '#8B8E98' },
  white: { fill: '#FBFAF7', seam: '#ABA79D', backdrop: '#8FA3B8' },
  grey: { fill: '#A2A6AE', seam: '#686C75', backdrop: '#A2A6AE' },
  beige: { fill: '#DEC8A5', seam: '#A2875C', backdrop: '#CDB083' },
  brown: { fill: '#96643F', seam: '#5C391F', backdrop: '#B5835C' },
  red: { fill: '#D2453F', seam: '#8C2420', backdrop: '#E0706B' },
  pink: { fill: '#F0A6BC', seam: '#BB6682', backdrop: '#F0A6BC' },
  orange: { fill: '#EC8636', seam: '#A85414', backdrop: '#F0A062' },
  yellow: { fill: '#F2C744', seam: '#AD8512', backdrop: '#E8C55A' },
  green: { fill: '#449468', seam: '#225C3D', backdrop: '#68B08A' },
  olive: { fill: '#838A4E', seam: '#4F5429', backdrop: '#9EA566' },
  blue: { fill: '#5B90CF', seam: '#2F5A90', backdrop: '#76A5DC' },
  navy: { fill: '#27385E', seam: '#7488B8', backdrop: '#7488B8' },
  purple: { fill: '#9070BE', seam: '#5A3F85', backdrop: '#A88BD2' },
};

/** Paths in a square of 100: the outline that is filled, and the lines drawn over it. */
export const DRAWINGS: Record<Shape, { outline: string; seams: string }> = {
  tee: {
    outline: 'M39 21q11 9 22 0l13 4 14 18-11 8-7-8v37H30V43l-7 8-11-8 14-18z',
    seams: 'M36 22q14 16 28 0M30 43V32m40 11V32M30 76h40',
  },
  shirt: {
    outline: 'M42 16h16l3 5 12 5q3 1 4 5l9 42-9 2-8-32v38q-19 7-38 0V43l-8 32-9-2 9-42q1-4 4-5l12-5z',
    seams: 'M42 16l8 10 8-10M39 21l4 11 7-6 7 6 4-11M50 26v58M56 41h8v8h-8zM15 68l9 2m52 0 9-2',
  },
  sweater: {
    outline: 'M41 19q9 6 18 0l13 5q4 2 5 6l10 44-9 2-9-33 1 31-2 7H32l-2-7 1-31-9 33-9-2 10-44q1-4 5-6z',
    seams: 'M37 21q13 13 26 0M30 74h40M14 69l9 2m54 0 9-2M32 46l6-5 6 5 6-5 6 5 6-5 6 5',
  },
  dress: {
    outline: 'M38 13h5q7 12 14 0h5q-1 12 3 17l-5 13 17 39q-27 10-54 0l17-39-5-13q4-5 3-17z',
    seams: 'M40 43h20m-22 4h24M44 54l-6 31m18-31 6 31',
  },
  trousers: {
    outline: 'M33 14h34l5 72H56l-6-48-6 48H28z',
    seams: 'M33 20h34M50 20v12M42 20q-1 8-10 9M58 20q1 8 10 9M29 81h15m12 0h15',
  },
  shorts: {
    outline: 'M28 28h44l8 41-25 4-5-22-5 22-25-4z',
    seams: 'M27 35h46M50 35v10M39 35q-2 9-14 10M61 35q2 9 14 10M21 64l25 4m8 0 25-4',
  },
  skirt: {
    outline: 'M35 23h30v7l15 43q-30 10-60 0l15-43z',
    seams: 'M35 30h30M42 37l-7 39M50 37v41M58 37l7 39',
  },
  coat: {
    outline: 'M41 13h18l4 6 10 4q4 2 5 6l9 44-10 2-7-31 2 43H28l2-43-7 31-10-2 9-44q1-4 5-6l10-4z',
    seams: 'M41 13l9 25 9-25M37 19l-1 9 14 16 14-16-1-9M50 38v49M35 65h8m14 0h8M54 50h.5m-.5 8h.5',
  },
  sneaker: {
    outline: 'M15 35q10 10 22 1l5-5q11 16 30 20 15 2 16 11v4q0 4-4 4H16q-4 0-4-4 0-18 3-31z',
    seams: 'M12 62h76M48 38l-5 5m11 0-4 5m11-1-3 5M73 51q-5 4-5 11M14 45q10 3 11 17',
  },
  boot: {
    outline: 'M26 18h28l1 30q4 9 17 11 12 2 12 13v9H44v-3h-5v3H23V66q4-18 3-48z',
    seams: 'M26 25h28M23 73h61M35 25l2 24q3 4 6 0l2-24M70 59q-5 5-4 14',
  },
  bag: {
    outline: 'M26 40h9c0-29 30-29 30 0h9l5 36q0 6-6 6H27q-6 0-6-6zM39 40h22c0-23-22-23-22 0z',
    seams: 'M24 54q26 12 52 0M46 57h8v8h-8z',
  },
  hat: {
    outline: 'M46 30a8 8 0 1 1 8 0q20 4 21 33h3v15H22V63h3q1-29 21-33z',
    seams: 'M25 63h50M46 30h8M32 67v7m9-7v7m9-7v7m9-7v7m9-7v7M44 37q-6 8-6 20m18-20q6 8 6 20',
  },
  scarf: {
    outline: 'M27 22q23-12 46 0 5 12-5 19l4 33-15 2-4-29-3 37H34l2-41q-14-8-9-21z',
    seams:
      'M34 24q16 12 32 0-16-6-32 0M36 43q17 5 32-2M37 84v5m5-5v5m5-5v5M60 76l.5 5m4.5-6 .5 5m4.5-5.5.5 5M35 75h15m6-8 15-2',
  },
  glasses: {
    outline: 'M12 42h76v6l-3 1q0 16-15 16T53 50h-6q-2 15-17 15T15 49l-3-1z',
    seams: 'M14 42l13-13q4-2 6 2M86 42 73 29q-4-2-6 2M23 55l7-7m31 7 7-7',
  },
  watch: {
    outline: 'M41 13h18l2 21a19.4 19.4 0 0 1 0 32l-2 21H41l-2-21a19.4 19.4 0 0 1 0-32z',
    seams: 'M35 50a15 15 0 1 0 30 0 15 15 0 1 0-30 0M50 41v9l6 4',
  },
};
