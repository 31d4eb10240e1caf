import type * as en from '../../en/refusals/people';

export const refusals: typeof en.refusals = {
  last_manager: 'La agencia necesita un gerente. Nombra antes a otra persona.',
  manager_must_sign_in: '{{name}} debe estar en activo y haber iniciado sesión para ser gerente.',
  still_on_shifts_one: '{{name}} aún tiene un turno asignado u ofrecido. Quítaselo antes.',
  still_on_shifts_other:
    '{{name}} aún tiene {{count}} turnos asignados u ofrecidos. Quítaselos antes.',
  deletion_pending:
    '{{name}} no se puede reactivar hasta que se cancele la solicitud de eliminación.',
  too_many_skills: 'Una agencia puede tener hasta {{limit}} habilidades.',
};

export const problems: typeof en.problems = {
  bad_phone: 'Revisa el número. Si es extranjero, empieza por + y el prefijo del país.',
  empty_window: 'Elige un fin distinto del inicio.',
  unlisted_skill: '«{{name}}» no está en la lista de habilidades de la agencia.',
  payroll_number_taken: 'Otra persona ya tiene este número de empleado.',
};
