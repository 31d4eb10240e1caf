import type { staffImport as en } from '../en/staffImport';

export const staffImport: typeof en = {
  title: 'Importar personal',
  steps: {
    file: 'Archivo',
    columns: 'Columnas',
    review: 'Revisión',
    defaults: 'Perfil inicial',
  },
  file: {
    title: 'Trae la lista que ya usas',
    message:
      'Excel (.xlsx) o CSV, hasta {{rows}} filas y {{megabytes}} MB. Lo revisas todo antes de añadir a nadie.',
    choose: 'Elegir un archivo',
    columnsTip:
      'Solo hace falta el nombre. También se leen correo, teléfono, habilidades, idiomas, localidad y número de empleado.',
    headingsTip: 'Los encabezados pueden estar en inglés, español o italiano, en cualquier orden.',
    repeatTip: 'Importar de nuevo no duplica a nadie. Solo rellena lo que falta.',
  },
  columns: {
    title: '¿Qué hay en cada columna?',
    hint: 'Salver ha hecho una propuesta. Cambia lo que no encaje.',
    unnamed: 'Columna {{number}}',
    sheet: 'Hoja',
    encoding: '¿Los acentos se ven mal?',
    encodingPlaceholder: 'Indica dónde se guardó el archivo',
  },
  encodings: {
    auto: 'Que decida Salver',
    'windows-1252': 'Windows, Europa occidental',
    'windows-1250': 'Windows, Europa central',
    macintosh: 'Un Mac antiguo',
    cp850: 'MS-DOS',
  },
  fields: {
    name: 'Nombre y apellidos',
    firstName: 'Nombre',
    lastName: 'Apellidos',
    email: 'Correo',
    phone: 'Teléfono',
    skills: 'Habilidades',
    languages: 'Idiomas',
    town: 'Localidad',
    payrollNumber: 'Número de empleado',
    ignore: 'Omitir',
  },
  review: {
    added: 'Nuevas',
    existing: 'Ya en el equipo',
    skipped: 'Omitidas',
    people: 'Personas',
    problems: 'Problemas',
    row: 'Fila',
    rowNumber: 'Fila {{row}}',
    noProblems: 'Todas las filas se leen bien',
    noPeople: 'No se puede importar a nadie',
    noPeopleHint: 'Mira los problemas, o vuelve y revisa las columnas.',
  },
  defaults: {
    title: 'Listo para la asignación automática',
    hint: 'Cada persona nueva empieza con esto y puede cambiarlo al iniciar sesión.',
    noAvailability: 'Dejar vacía',
    town: 'Localidad para quien no tiene',
    townHint_one:
      '{{count}} persona no tiene localidad en el archivo. La asignación automática la necesita.',
    townHint_other:
      '{{count}} personas no tienen localidad en el archivo. La asignación automática la necesita.',
    newSkills: 'Estas habilidades se añaden a la agencia',
    submit_one: 'Importar {{count}} persona',
    submit_other: 'Importar {{count}} personas',
  },
  result: {
    title_one: '{{count}} persona añadida',
    title_other: '{{count}} personas añadidas',
    message:
      'Ya puedes asignarles turnos y pagarles. Con una invitación personal, cada una entra en su ficha.',
    openTeam: 'Ver el equipo',
    invite: 'Invitarlas',
  },
};
