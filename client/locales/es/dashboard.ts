import type { dashboard as en } from '../en/dashboard';

export const dashboard: typeof en = {
  "title": "Panel",
  "hint": "Cobertura, coste y asistencia",
  "openReports": "Abrir estas fechas en Informes",
  "coverage": "Cobertura",
  "placesFilled": "{{accepted}} de {{headcount}} plazas cubiertas",
  "noShifts": "No hay turnos en estas fechas",
  "totalCost": "Coste total",
  "approvedPay": "Pago aprobado, en bruto",
  "plusUnapproved": "Otros {{amount}} por aprobar",
  "presentToday": "Presentes hoy",
  "absentToday": "Ausentes hoy",
  "lateCount": "{{count}} con retraso",
  "expectedCount": "{{count}} por llegar",
  "notArrivedCount": "Aún sin llegar: {{count}}",
  "charts": {
    "cost": "Evolución del coste",
    "coverage": "Plazas",
    "attendance": "Asistencia",
    "jobTitles": "Trabajo aprobado por puesto"
  },
  "units": {
    "day": "Por día",
    "week": "Por semana",
    "month": "Por mes"
  },
  "showTotals": "Ver los totales",
  "approved": "Aprobado",
  "unapproved": "Por aprobar",
  "scheduled": "Previsto",
  "filled": "Cubiertas",
  "unfilled": "Sin cubrir",
  "onTime": "Puntuales",
  "late": "Con retraso",
  "absent": "Ausentes",
  "noApprovedWork": "Aún no se ha aprobado trabajo en estas fechas.",
  "emptyTitle": "Aún no hay datos",
  "emptyMessage": "Elige otras fechas o crea un evento con turnos.",
  "createEvent": "Crear un evento",
  "attention": {
    "title": "Requiere atención",
    "none": "Ahora mismo nada requiere atención.",
    "notArrived_one": "{{count}} persona no ha llegado",
    "notArrived_other": "{{count}} personas no han llegado",
    "notArrivedHint": "Su turno ya ha empezado",
    "review_one": "{{count}} fila por revisar",
    "review_other": "{{count}} filas por revisar",
    "clean_one": "{{count}} fila lista para aprobar",
    "clean_other": "{{count}} filas listas para aprobar",
    "unfilled_one": "{{count}} turno sin cubrir",
    "unfilled_other": "{{count}} turnos sin cubrir",
    "unfilledHint_one": "{{count}} plaza en los próximos 7 días",
    "unfilledHint_other": "{{count}} plazas en los próximos 7 días",
    "needed": "{{count}} por cubrir"
  }
};
