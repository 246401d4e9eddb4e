import { createHash } from 'node:crypto';
import { type Agreement, AUTO_APPROVAL_HOURS, FEE_PERCENT, JOB_NOTICE_HOURS } from '@wirehand/core';

/** Increment `version` with any change to the text. */
export const AGREEMENT: Agreement = {
  version: '1',
  sections: [
    {
      heading: '1. The service',
      text: 'Wirehand supplies temporary electrical trainees to your business, records their hours, pays their wages and bills you weekly. You confirm that you may sign for the business, and that it holds an active California C-10 license.',
    },
    {
      heading: '2. No promise of availability',
      text: 'A posted job is a request. Wirehand does not promise that a trainee is available, that a job will be filled, or that a given trainee will stay for the whole job.',
    },
    {
      heading: '3. Supervision and safety',
      text: 'You direct the work. For each trainee, you will keep one certified electrician on site who supervises that trainee and no other. You will keep the site safe, name the protective equipment that the work needs, provide meal and rest breaks, and tell Wirehand at once about any injury.',
    },
    {
      heading: '4. No public works',
      text: 'You will not use a trainee on a public works project, or on any other work that requires prevailing wages.',
    },
    {
      heading: '5. Timecards',
      text: `Each day's time, less breaks, is billed to the nearest 15 minutes. You have ${AUTO_APPROVAL_HOURS} hours to approve or dispute a timecard. After that it is approved automatically. A Wirehand admin decides disputes and shows you what changed.`,
    },
    {
      heading: '6. Rates and the fee',
      text: `You pay the job's hourly rate for approved hours, plus a service fee of ${FEE_PERCENT}%. Invoices are issued on Mondays and are due within 7 days.`,
    },
    {
      heading: '7. Your card',
      text: 'You allow Wirehand to save your card with its payment processor and to charge it when you press Pay. If that charge fails, you allow one automatic retry 24 hours later, on the card then on file. After a second failure you cannot post new jobs until the invoice is settled.',
    },
    {
      heading: '8. Canceling',
      text: `You may cancel a job or end an assignment at any time. Hours already worked are still billed. Wirehand reviews cancellations made less than ${JOB_NOTICE_HOURS} hours before the start.`,
    },
    {
      heading: '9. Your license',
      text: 'You will keep your license and required insurance in force. Your account is suspended when the license on file expires, and Wirehand may suspend it for a breach of this agreement.',
    },
    {
      heading: '10. Records',
      text: 'You may ask for your data to be deleted at any time. Invoices, this agreement, and time and pay records are kept. You will use trainee documents only to confirm that a trainee may work on your site.',
    },
    {
      heading: '11. Electronic signature',
      text: 'Typing your name and pressing Sign is your signature, and you agree to receive notices by email and in the app. California law governs this agreement.',
    },
  ],
};

export const AGREEMENT_TEXT_HASH = createHash('sha256')
  .update(JSON.stringify(AGREEMENT.sections))
  .digest('hex');
