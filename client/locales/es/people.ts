import type { people as en } from '../en/people';

export const people: typeof en = {
  state: {
    active: 'En activo',
    notSignedIn: 'Aún sin acceso',
    inactive: 'De baja',
    leaving: 'Eliminación pedida',
  },
};
