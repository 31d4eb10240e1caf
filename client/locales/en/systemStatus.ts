export const systemStatus = {
  title: 'System status',
  hint: 'E-mail, maps, PDF and backups',
  intro: 'These are set up by whoever runs your Salver server.',
  checkAgain: 'Check again',
  states: {
    checking: 'Checking',
    working: 'Working',
    configured: 'Set up',
    pending: 'Waiting',
    off: 'Not set up',
    failing: 'Not working',
    unknown: 'Unknown',
  },
  mail: {
    title: 'E-mail',
    working: 'The mail server answers. Mail is sent from {{sender}}.',
    off: 'Offers and reminders reach people only when they open Salver. Set SMTP_URL and MAIL_FROM on the server.',
    faults: {
      unreachable:
        'The mail server cannot be reached. Notifications wait and go out when it is back.',
      login_refused: 'The mail server refuses the user name or password in SMTP_URL.',
      sender_refused: 'The mail server refuses the sender in MAIL_FROM.',
      letter_refused: 'The mail server refuses this recipient or message.',
    },
    sendTest: 'Send test e-mail',
    send: 'Send',
    testSent: 'The mail server accepted a test for {{email}}',
  },
  maps: {
    title: 'Maps',
    configured: 'This app has a Google Maps key.',
    off: 'Without a Google Maps key, venues and people appear on a site plan with no streets.',
  },
  streets: {
    title: 'Street addresses',
    working: 'Venue search finds towns, streets and house numbers.',
    off: 'Venue search finds towns only, so venues are placed with a pin or a map link. Streets can be imported on the server.',
  },
  pdf: {
    title: 'PDF documents',
    ok: 'The server prints payslips, receipts and reports.',
    failed:
      'Chromium is installed but could not print. The server’s log has the cause. Excel exports still work.',
    missing:
      'The server cannot print PDFs. Install Chromium on it, or set CHROMIUM_PATH. Excel exports still work.',
  },
  backups: {
    title: 'Daily backups',
    last: 'Last good backup: {{time}}.',
    none: 'No backup has finished yet.',
    overdue: 'The daily backup is overdue.',
    failures: {
      directory:
        'The attempt of {{time}} could not write to the backup folder. It will be retried.',
      dump: 'The attempt of {{time}} could not read the database. It will be retried; the server’s log has the cause.',
    },
    off: 'This server makes no backups.',
  },
};
