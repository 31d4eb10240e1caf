export const mail = {
  signInCode: { subject: '{{code}} is your Salver sign-in code', heading: 'Your sign-in code' },
  confirmAddress: {
    subject: '{{code}} confirms your address on Salver',
    heading: 'Confirm your address',
  },
  codeUse: 'Enter this code in Salver within {{minutes}} minutes. Give it to nobody.',
  codeNotYours: 'If you did not ask for a code, you can ignore this e-mail.',
  invite: {
    subject: 'Join {{agency}} on Salver',
    worker:
      '{{agency}} uses Salver for shift offers, check-in and payslips. Follow the link, or enter this code in the app.',
    coordinator:
      '{{agency}} invites you to coordinate its events and crews. Follow the link, or enter this code in the app.',
    button: 'Accept the invite',
    footnote:
      'The invite works until {{date}}. If you do not know this agency, ignore this e-mail.',
  },
  notices: {
    heading_one: 'An update from {{agency}}',
    heading_other: '{{count}} updates from {{agency}}',
    cutShort: 'Here are the first {{listed}}. The rest are in Salver.',
    button: 'Open in Salver',
    footnote: 'You get this e-mail as a member of {{agency}}.',
    choose: 'Choose your e-mails',
  },
  test: {
    subject: 'Salver can send e-mail',
    paragraph: 'Offers, changes and reminders will reach your team like this.',
    footnote: 'A manager of {{agency}} sent this test.',
  },
  feed: {
    meetingPoint: 'Meeting point: {{text}}',
    dressCode: 'Dress code: {{text}}',
    coverage: '{{accepted}} of {{headcount}} booked',
    truncated: 'Later events are in Salver only',
  },
};
