export const reports = {
  "title": "Reports",
  "hint": "Hours, cost, margin and client statements",
  "view": "Report",
  "views": {
    "event": "By event",
    "client": "By client",
    "worker": "By worker",
    "jobTitle": "By job title",
    "statement": "Client statement"
  },
  "shiftsWorked": "Shifts worked",
  "gross": "Gross",
  "bonuses": "Bonuses",
  "vouchers": "Vouchers",
  "cost": "Cost",
  "charged": "Charged",
  "margin": "Margin",
  "marginPercent": "Margin %",
  "noClient": "No client",
  "unratedHours": "{{hours}} with no charge rate",
  "unratedNote": "The margin leaves out {{hours}} with no charge rate. Set rates on each client’s page.",
  "adjustmentsNote": "The total cost includes {{amount}} of bonuses and vouchers, which the rows and the margin do not.",
  "unapproved_one": "{{count}} row is not approved yet, so it is left out.",
  "unapproved_other": "{{count}} rows are not approved yet, so they are left out.",
  "review": "Review",
  "emptyTitle": "No approved work",
  "emptyMessage": "Choose other dates, or approve some timesheets.",
  "statement": {
    "chooseClient": "Choose a client to see their approved hours and what to charge them.",
    "noClients": "No clients yet",
    "noClientsMessage": "Add a client and their charge rates to get a statement.",
    "openClients": "Open Clients",
    "unrated": "There is no charge rate for {{jobTitles}}.",
    "exportNote": "The exported statement shows no cost, margin or names of workers.",
    "staff": "Staff",
    "rate": "Rate",
    "amount": "Amount"
  },
  "chargeRates": {
    "title": "Charge rates",
    "sheetTitle": "Charge rate for {{jobTitle}}",
    "statement": "Statement",
    "notSet": "No rate",
    "set": "Set rate",
    "hourly": "Charge per hour",
    "hourlyHint": "Before tax, for each person.",
    "addJobTitle": "Add a job title first",
    "removeMessage": "Statements and margins for its dates will change."
  },
  "export": {
    "pdf": "Export PDF",
    "xlsx": "Export Excel",
    "preparing": "Preparing the file",
    "progress": "Preparing the file: {{percent}}%"
  },
  "files": {
    "title": "Recent files",
    "retention": "Only you see them. They are kept for {{days}} days.",
    "downloading": "Downloading",
    "emptyTitle": "No recent files",
    "emptyMessage": "What you export on any device appears here."
  }
};
