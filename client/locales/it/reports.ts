import type { reports as en } from '../en/reports';

export const reports: typeof en = {
  "title": "Report",
  "hint": "Ore, costi, margine e rendiconti dei clienti",
  "view": "Report",
  "views": {
    "event": "Per evento",
    "client": "Per cliente",
    "worker": "Per lavoratore",
    "jobTitle": "Per mansione",
    "statement": "Rendiconto cliente"
  },
  "shiftsWorked": "Turni svolti",
  "gross": "Lordo",
  "bonuses": "Bonus",
  "vouchers": "Buoni",
  "cost": "Costo",
  "charged": "Da fatturare",
  "margin": "Margine",
  "marginPercent": "Margine %",
  "noClient": "Nessun cliente",
  "unratedHours": "{{hours}} senza tariffa cliente",
  "unratedNote": "Il margine esclude {{hours}} senza tariffa cliente. Imposta le tariffe nella pagina di ogni cliente.",
  "adjustmentsNote": "Il costo totale include {{amount}} di bonus e buoni, esclusi dalle righe e dal margine.",
  "unapproved_one": "{{count}} riga non è ancora approvata e non è inclusa.",
  "unapproved_other": "{{count}} righe non sono ancora approvate e non sono incluse.",
  "review": "Controlla",
  "emptyTitle": "Nessun lavoro approvato",
  "emptyMessage": "Scegli altre date o approva dei fogli ore.",
  "statement": {
    "chooseClient": "Scegli un cliente per vedere le ore approvate e quanto fatturare.",
    "noClients": "Ancora nessun cliente",
    "noClientsMessage": "Aggiungi un cliente e le sue tariffe per avere un rendiconto.",
    "openClients": "Apri Clienti",
    "unrated": "Manca la tariffa cliente per {{jobTitles}}.",
    "exportNote": "Il rendiconto esportato non mostra costo, margine né nomi dei lavoratori.",
    "staff": "Persone",
    "rate": "Tariffa",
    "amount": "Importo"
  },
  "chargeRates": {
    "title": "Tariffe cliente",
    "sheetTitle": "Tariffa cliente per {{jobTitle}}",
    "statement": "Rendiconto",
    "notSet": "Nessuna tariffa",
    "set": "Imposta tariffa",
    "hourly": "Prezzo all’ora",
    "hourlyHint": "Imposte escluse, per persona.",
    "addJobTitle": "Aggiungi prima una mansione",
    "removeMessage": "Rendiconti e margini delle sue date cambieranno."
  },
  "export": {
    "pdf": "Esporta PDF",
    "xlsx": "Esporta Excel",
    "preparing": "Preparazione del file",
    "progress": "Preparazione del file: {{percent}}%"
  },
  "files": {
    "title": "File recenti",
    "retention": "Li vedi solo tu. Restano per {{days}} giorni.",
    "downloading": "Download in corso",
    "emptyTitle": "Nessun file recente",
    "emptyMessage": "Qui compare ciò che esporti da qualsiasi dispositivo."
  }
};
