import type { dashboard as en } from '../en/dashboard';

export const dashboard: typeof en = {
  "title": "Dashboard",
  "hint": "Copertura, costi e presenze",
  "openReports": "Apri queste date nei Report",
  "coverage": "Copertura",
  "placesFilled": "{{accepted}} posti coperti su {{headcount}}",
  "noShifts": "Nessun turno in queste date",
  "totalCost": "Costo totale",
  "approvedPay": "Paghe approvate, al lordo",
  "plusUnapproved": "Altri {{amount}} da approvare",
  "presentToday": "Presenti oggi",
  "absentToday": "Assenti oggi",
  "lateCount": "{{count}} in ritardo",
  "expectedCount": "{{count}} in arrivo",
  "notArrivedCount": "Non ancora arrivati: {{count}}",
  "charts": {
    "cost": "Andamento dei costi",
    "coverage": "Posti",
    "attendance": "Presenze",
    "jobTitles": "Lavoro approvato per mansione"
  },
  "units": {
    "day": "Per giorno",
    "week": "Per settimana",
    "month": "Per mese"
  },
  "showTotals": "Mostra i totali",
  "approved": "Approvato",
  "unapproved": "Da approvare",
  "scheduled": "Previsto",
  "filled": "Coperti",
  "unfilled": "Scoperti",
  "onTime": "In orario",
  "late": "In ritardo",
  "absent": "Assenti",
  "noApprovedWork": "Nessun lavoro di queste date è stato ancora approvato.",
  "emptyTitle": "Ancora nessun dato",
  "emptyMessage": "Scegli altre date o crea un evento con dei turni.",
  "createEvent": "Crea un evento",
  "attention": {
    "title": "Richiede attenzione",
    "none": "Al momento nulla richiede attenzione.",
    "notArrived_one": "{{count}} persona non è arrivata",
    "notArrived_other": "{{count}} persone non sono arrivate",
    "notArrivedHint": "Il turno è già iniziato",
    "review_one": "{{count}} riga da controllare",
    "review_other": "{{count}} righe da controllare",
    "clean_one": "{{count}} riga pronta da approvare",
    "clean_other": "{{count}} righe pronte da approvare",
    "unfilled_one": "{{count}} turno scoperto",
    "unfilled_other": "{{count}} turni scoperti",
    "unfilledHint_one": "{{count}} posto nei prossimi 7 giorni",
    "unfilledHint_other": "{{count}} posti nei prossimi 7 giorni",
    "needed": "{{count}} da coprire"
  }
};
