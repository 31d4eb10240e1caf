import type { reports as en } from '../en/reports';

export const reports: typeof en = {
  "title": "Informes",
  "hint": "Horas, coste, margen y extractos de clientes",
  "view": "Informe",
  "views": {
    "event": "Por evento",
    "client": "Por cliente",
    "worker": "Por trabajador",
    "jobTitle": "Por puesto",
    "statement": "Extracto de cliente"
  },
  "shiftsWorked": "Turnos",
  "gross": "Bruto",
  "bonuses": "Bonificaciones",
  "vouchers": "Vales",
  "cost": "Coste",
  "charged": "A facturar",
  "margin": "Margen",
  "marginPercent": "Margen %",
  "noClient": "Sin cliente",
  "unratedHours": "{{hours}} sin tarifa de cliente",
  "unratedNote": "El margen excluye {{hours}} sin tarifa de cliente. Indica las tarifas en la página de cada cliente.",
  "adjustmentsNote": "El coste total incluye {{amount}} de bonificaciones y vales, que no cuentan en las filas ni en el margen.",
  "unapproved_one": "{{count}} fila aún no está aprobada y no se incluye.",
  "unapproved_other": "{{count}} filas aún no están aprobadas y no se incluyen.",
  "review": "Revisar",
  "emptyTitle": "No hay trabajo aprobado",
  "emptyMessage": "Elige otras fechas o aprueba hojas de horas.",
  "statement": {
    "chooseClient": "Elige un cliente para ver sus horas aprobadas y cuánto facturarle.",
    "noClients": "Aún no hay clientes",
    "noClientsMessage": "Añade un cliente y sus tarifas para obtener un extracto.",
    "openClients": "Abrir Clientes",
    "unrated": "No hay tarifa de cliente para {{jobTitles}}.",
    "exportNote": "El extracto exportado no muestra el coste, el margen ni los nombres de los trabajadores.",
    "staff": "Personas",
    "rate": "Tarifa",
    "amount": "Importe"
  },
  "chargeRates": {
    "title": "Tarifas de cliente",
    "sheetTitle": "Tarifa de cliente para {{jobTitle}}",
    "statement": "Extracto",
    "notSet": "Sin tarifa",
    "set": "Indicar tarifa",
    "hourly": "Precio por hora",
    "hourlyHint": "Sin impuestos, por persona.",
    "addJobTitle": "Añade primero un puesto",
    "removeMessage": "Cambiarán los extractos y los márgenes de sus fechas."
  },
  "export": {
    "pdf": "Exportar PDF",
    "xlsx": "Exportar Excel",
    "preparing": "Preparando el archivo",
    "progress": "Preparando el archivo: {{percent}}%"
  },
  "files": {
    "title": "Archivos recientes",
    "retention": "Solo los ves tú. Se guardan {{days}} días.",
    "downloading": "Descargando",
    "emptyTitle": "No hay archivos recientes",
    "emptyMessage": "Aquí aparece lo que exportes en cualquier dispositivo."
  }
};
