import type * as en from '../../en/refusals/people';

export const refusals: typeof en.refusals = {
  last_manager: 'La agencia necesita un gerente. Nombra antes a otra persona.',
  manager_must_sign_in: '{{name}} debe estar en activo y haber iniciado sesión para ser gerente.',
  deletion_pending:
    '{{name}} no se puede reactivar hasta que se cancele la solicitud de eliminación.',
  closure_wages_owed:
    'Aún hay pagos pendientes. Marca todos los periodos como pagados antes de cerrar la agencia.',
  own_deletion_request: 'Lo ha pedido {{name}}, y nadie más puede cancelarlo.',
  no_deletion_request: 'No hay ninguna solicitud de eliminación. Puede que se haya cancelado.',
  manager_must_confirm: 'Un gerente debe confirmar el borrado.',
  too_many_skills: 'Una agencia puede tener hasta {{limit}} habilidades.',
  empty_file: 'No hay ninguna persona en este archivo.',
  unreadable_file:
    'No se pudo leer el archivo. Guarda la lista como Excel (.xlsx) o CSV y vuelve a intentarlo.',
  old_or_locked_workbook:
    'Es un archivo de Excel antiguo (.xls) o tiene contraseña. Guárdalo como .xlsx sin contraseña.',
  too_large_unpacked:
    'El libro ocupa más de {{limitMb}} MB descomprimido. Copia la lista de personal en uno nuevo.',
  too_many_rows:
    'El archivo puede tener hasta {{rows}} filas y {{columns}} columnas. Divídelo o copia la lista en uno nuevo.',
  stray_quote:
    'En la fila {{row}} hay unas comillas (") fuera de lugar o sin cerrar. Quítalas o vuelve a guardar el archivo desde Excel.',
};

export const problems: typeof en.problems = {
  bad_phone: 'Revisa el número. Si es extranjero, empieza por + y el prefijo del país.',
  empty_window: 'Elige un fin distinto del inicio.',
  unlisted_skill: '«{{name}}» no está en la lista de habilidades de la agencia.',
  payroll_number_taken: 'Otra persona ya tiene este número de empleado.',
  unknown_town: 'No hay ninguna localidad con este nombre en el país de la agencia.',
  no_name_column: 'Ninguna columna está marcada como nombre. Elige la que lo contiene.',
  row_without_name: 'Falta el nombre, así que se omite la fila.',
  row_not_a_name: '«{{value}}» no parece un nombre, así que se omite la fila.',
  row_misdecoded:
    'Los acentos de «{{value}}» parecen incorrectos. Vuelve a Columnas e indica dónde se guardó el archivo.',
  row_too_wide:
    'La fila tiene más celdas que el encabezado, así que se omite. Una lista en una celda necesita comillas.',
  row_repeated:
    'La fila {{row}} tiene el mismo nombre, correo o número de empleado, así que esta se omite.',
  row_clashes: 'El correo o el número de empleado es de {{name}}, así que se omite la fila.',
  row_bad_email: '«{{value}}» no es una dirección de correo y se omite.',
  row_bad_phone:
    '«{{value}}» no es un teléfono y se omite. Si es extranjero, necesita + y el prefijo del país.',
  row_rounded_phone:
    'Excel redondeó el teléfono a {{value}}, así que se omite. Importa el archivo .xlsx en su lugar.',
  row_unknown_language: '«{{value}}» no es un idioma que Salver conozca y se omite.',
  row_unknown_town: 'No se encontró la localidad «{{value}}» y se omite.',
  row_value_too_long: '«{{value}}» no cabe, así que se omite.',
};
