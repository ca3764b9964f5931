import { addHours, addMinutes, startOfHour, subDays, subMinutes } from 'date-fns';

import type { MailOptions, Member } from './member';

const MAYA = 'Maya Okafor <maya@northwind.example>';
const JONAS = 'Jonas Weber <jonas@northwind.example>';
const PRIYA = 'Priya Nair <priya@northwind.example>';
const TOMAS = 'Tomás Reis <tomas@northwind.example>';
export const BUDGET_SUBJECT = 'Lisbon budget: final sign-off';

function createAttachment(filename: string) {
  return { filename, content: Buffer.alloc(86_000) };
}

async function deliverBudgetThread(member: Member, now: Date): Promise<void> {
  const subject = BUDGET_SUBJECT;
  const earlierMails = [
    { from: JONAS, text: 'The cabling quote came in lower than we planned.' },
    { from: PRIYA, text: 'I have moved the saving to contingency.' },
    { from: JONAS, text: 'The supplier has confirmed it in writing.' },
  ];
  const references: string[] = [];
  for (const [index, mail] of earlierMails.entries()) {
    const date = addHours(subDays(now, 3), index);
    const { id, messageId } = await member.deliverMail({ ...mail, subject, date, references });
    await member.changeInOutlook(id, { isRead: true });
    references.push(messageId);
  }
  await member.deliverMail({
    from: MAYA,
    cc: [JONAS, PRIYA],
    subject: `Re: ${subject}`,
    date: subMinutes(now, 9),
    references,
    html: `<p>Hi Alex,</p><p>Can you approve the revised total before noon? It comes to €184,000
      with the new cabling quote.</p><p>Thanks, Maya</p><div class="gmail_quote">On Friday, Jonas
      wrote:<blockquote>The supplier has confirmed it in writing.</blockquote></div>`,
    attachments: [createAttachment('Lisbon-budget-v4.xlsx')],
  });
}

async function addMeetings(member: Member, now: Date): Promise<void> {
  const meetings = [
    { subject: 'Lisbon stand-up', minuteOffset: 60, joinUrl: 'https://meetings.example/1' },
    { subject: 'Vendor review', minuteOffset: 270, location: 'Room 4, second floor' },
    { subject: '1:1 Maya', minuteOffset: 420, joinUrl: 'https://meetings.example/2' },
  ];
  for (const { minuteOffset, ...meeting } of meetings) {
    const start = addMinutes(startOfHour(now), minuteOffset);
    const attendees = meeting.subject === '1:1 Maya' ? [MAYA] : [MAYA, JONAS, PRIYA];
    await member.addEvent({ ...meeting, start, end: addMinutes(start, 30), attendees });
  }
}

/** Fills the mailbox and calendar with a manager's morning. */
export async function seedWorkday(member: Member): Promise<void> {
  const now = new Date();
  const mails: MailOptions[] = [
    {
      from: TOMAS,
      subject: 'Site survey dates',
      text: 'We can do the 19th or the 21st. Which suits you?',
      date: subMinutes(now, 54),
      attachments: [createAttachment('Floor-2.pdf'), createAttachment('Floor-3.pdf')],
    },
    { from: PRIYA, subject: 'Q1 hiring plan', text: 'Could you add your two roles to the sheet?' },
    {
      from: JONAS,
      subject: 'Contract redlines',
      text: 'Clause 7 needs your decision by Thursday.',
    },
    {
      from: 'Expense Desk <expenses@northwind.example>',
      subject: 'Approval needed: travel claim',
      text: 'One claim is waiting for you.',
    },
    {
      from: 'Facilities <facilities@northwind.example>',
      subject: 'Lift maintenance',
      html: `<h2>Lift maintenance</h2><img src="https://images.example/lift.png" alt="A lift">
        <p style="color:#000">The east lift is closed on <a href="https://northwind.example">Friday</a>.</p>`,
    },
    { from: PRIYA, subject: 'Offsite photos', text: 'They are in the shared folder now.' },
  ];
  const fact = 'Manages the Lisbon rollout';
  await member.api.post('/memories', { data: { id: crypto.randomUUID(), fact } });
  await deliverBudgetThread(member, now);
  for (const [index, mail] of mails.entries()) {
    const { id } = await member.deliverMail({ date: subDays(now, index), ...mail });
    if (index > 0) await member.changeInOutlook(id, { isRead: true });
  }
  const question = { subject: 'Access badges', text: 'Could you send me the badge list?' };
  await member.deliverMail(
    { ...question, from: `Alex Marin <${member.email}>`, to: TOMAS, date: subDays(now, 6) },
    'sentitems',
  );
  await addMeetings(member, now);
  await member.syncMail();
}
