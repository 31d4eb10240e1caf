export const privacy = {
  consent: {
    title: 'What you share',
    location: 'Share my location at work',
    tracking: {
      continuous:
        'Your location is used only while you are checked in: at check-in, every 2 minutes during the shift, and at check-out. Then it stops. Your organisers see it on the live map.',
      punches:
        'Your location is used only when you check in and out, to show that you are at the venue. Your organisers see those two positions.',
    },
    withoutLocation:
      'Without it you can still check in. The entry is marked “no location” for a manager to look at.',
    locationBlocked:
      'This device does not let Salver read your location. Allow it in the device’s or browser’s settings.',
    notifications: 'Send me notifications',
    notificationsReason:
      'Offers, changes and reminders reach you by e-mail when the app is closed. Without it, you see them only in the app.',
    grantedAt: 'You agreed on {{date}} at {{time}}.',
  },
  myData: {
    title: 'My data',
    hint: 'Consent, download and account deletion',
  },
  export: {
    title: 'Get a copy',
    message:
      'One Excel file with everything that {{agency}} holds about you: profile, shifts, hours, positions, pay, notifications and sign-ins.',
    download: 'Download my data',
    messagesHint:
      'Chats are end-to-end encrypted, so this device makes a separate text file of the messages you have sent. Download it before you leave the agency: group messages cannot be read afterwards.',
    downloadMessages: 'Download my messages',
    messagesFileName: 'My messages',
    noMessages: 'You have not sent any messages.',
    unreadableMessage: '[This device has no key for this message]',
    unreadable_one: '{{count}} message could not be read on this device.',
    unreadable_other: '{{count}} messages could not be read on this device.',
    downloadMember: 'Download their records',
    downloadMemberHint: 'Profile, shifts, hours and pay, in Excel',
  },
  deletion: {
    title: 'Delete my account',
    message:
      'You leave {{agency}} at once and your future shifts are freed. Your data is erased when a manager confirms, or after {{days}} days, but never while you are owed wages. Until then you can change your mind.',
    retained:
      'Hours and amounts stay in the agency’s books, under a pseudonym. Your sign-in is deleted too, unless you are in another agency.',
    request: 'Request deletion',
    requestQuestion: 'Leave {{agency}} and delete your data?',
    requestWarning:
      'Your future shifts are freed now. Download your data, messages and payslips first: erasure cannot be undone.',
    openRoles: 'Choose a manager',
    pendingTitle: 'Deletion requested on {{date}}',
    pendingMessage: 'The data is erased when a manager confirms, or else on {{date}}.',
    dueMessage: 'The data will be erased within an hour of nothing being owed.',
    wagesOwed:
      'Erasure waits while wages are owed: all hours and bonuses must be in a period marked paid.',
    cancel: 'Cancel the request',
    cancelled: 'The request is cancelled',
    record: 'Delete their data',
    recordQuestion: 'Start deleting {{name}}’s data?',
    recordMessage:
      'They are deactivated now. Their data is erased when you confirm, or after {{days}} days.',
    exportFirst: 'First download what the law has you keep.',
    confirm: 'Confirm erasure',
    confirmQuestion: 'Erase {{name}} for good?',
    confirmMessage:
      'Their name, contact details, positions, messages and files are removed. Hours and amounts stay under a pseudonym. This cannot be undone.',
    erase: 'Erase',
    recorded: 'Deletion requested. Confirm it at the top of this page.',
    requested: 'Deletion requested. You can cancel it under My data.',
  },
  closure: {
    title: 'Close the agency',
    message:
      'You are the last active person who can sign in, so deleting your account closes {{agency}}. Its invites stop working now. After {{days}} days, or sooner if you confirm, everybody in it is erased.',
    question: 'Close {{agency}}?',
    warning:
      'Export the payroll and reports that the law has you keep first. Once it is erased, nobody can open the agency again.',
    pendingMessage: 'The agency closes, and everybody in it is erased, on {{date}}.',
    closeNow: 'Close and erase now',
  },
  policy: {
    title: 'Privacy',
    hint: 'What is kept, and for how long',
    controllerTitle: 'Your agency holds your data',
    controller:
      'It uses Salver to offer you shifts, record your hours and pay you. Ask one of its managers about anything here. Salver shows no advertising and has no analytics.',
    dataTitle: 'What is kept',
    data: {
      profile: {
        title: 'Profile',
        content:
          'Your name, contact details, skills, languages, home and availability. Organisers see your town, never the exact spot. Colleagues see only your name.',
        retention: 'Until your data is erased',
      },
      location: {
        title: 'Location',
        content: 'Only with your consent, and only from check-in to check-out. Organisers see it.',
        retention:
          '{{days}} days. The positions at check-in and check-out stay until your data is erased',
      },
      pay: {
        title: 'Shifts, hours and pay',
        content:
          'Offers and your answers, times, corrections, bonuses and payslips. Only you and the managers see your payslips.',
        retention: 'Kept for the agency’s books. After erasure, under a pseudonym',
      },
      chat: {
        title: 'Chat',
        content:
          'Messages are end-to-end encrypted. The server knows who wrote to whom and when, but cannot read them.',
        retention: 'Until your data is erased',
      },
      notifications: {
        title: 'Notifications',
        content: 'What Salver told you, and whether you have read it.',
        retention: '{{days}} days',
      },
      account: {
        title: 'Sign-in',
        content:
          'Your ways to sign in, their e-mail addresses and your signed-in devices. Salver never sees a password.',
        retention: 'Until your last agency erases your data',
      },
      backups: {
        title: 'Backups',
        content:
          'Made daily and encrypted, without the positions taken during shifts. Restoring one does not bring back anybody who was erased.',
        retention: '{{days}} days',
      },
    },
    rankingTitle: 'How shifts are offered',
    ranking:
      'Salver ranks the people who are available by skills, languages, distance and hours already booked that week. An organiser confirms the offers, and a slot that falls free goes to the next person.',
    recipientsTitle: 'Who else is involved',
    recipients:
      'The provider that you sign in with, the mail server that carries your e-mails, and Google where its maps are shown.',
    rightsTitle: 'Your rights',
    rights:
      'You can correct your profile, withdraw consent, download your data and ask for it to be deleted, all in the app. You can also object to your agency, or complain to your country’s data protection authority.',
  },
};
