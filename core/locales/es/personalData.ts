import type { personalData as en } from '../en/personalData';

export const personalData: typeof en = {
  team: 'Equipo',
  name: 'Nombre y apellidos',
  email: 'Correo',
  phone: 'Teléfono',
  skills: 'Habilidades',
  languages: 'Idiomas',
  town: 'Localidad',
  payrollNumber: 'Número de empleado',
  access: 'Acceso',
  state: 'Estado',
  maxTravelKm: 'Se desplaza hasta (km)',
  weeklyHoursCap: 'Máximo de horas semanales',
  availability: 'Disponibilidad',
  roles: {
    manager: 'Gerente',
    coordinator: 'Coordinador',
    worker: 'Trabajador',
  },
  states: {
    active: 'En activo',
    inactive: 'De baja',
    leaving: 'Eliminación pedida',
  },
};
