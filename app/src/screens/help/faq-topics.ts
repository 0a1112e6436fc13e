import {
  CONFIRMATION_PERIOD_DAYS,
  LIMITS,
  MAX_MEASUREMENT_CM,
  MINIMUM_WITHDRAWAL_MAJOR,
  MIN_MEASUREMENT_CM,
  PLATFORM_FEE_PERCENT,
  REPORT_PERIOD_DAYS,
} from '@toile/contract';

export interface FaqEntry {
  question: string;
  answer: string;
}

export interface FaqTopic {
  title: string;
  entries: FaqEntry[];
}

/** The user's version of docs/business-rules.md and docs/measurements.md. Change them together. */
export const FAQ_TOPICS: FaqTopic[] = [
  {
    title: 'Measuring',
    entries: [
      {
        question: 'How do I take my measurements?',
        answer: `Open Measurements in your Account. The guide shows where the tape goes for each one, in centimetres or inches. Use a soft tape over light clothes. You can keep a set for each person, and add up to ${LIMITS.customMeasurementCount} measurements of your own, such as thigh or wrist.`,
      },
      {
        question: 'Which measurements do I need?',
        answer:
          'Each piece lists the ones that its designer needs, and when you order we ask only for what is missing. Length depends on the garment, so we ask you to check it each time a piece needs it.',
      },
      {
        question: 'Why is there a warning on a measurement?',
        answer: `It looks like a common slip: inches typed as centimetres, a garment measured flat, two values swapped or a stray digit. Measure again, and keep the value if it is right. A warning never stops you saving. Only values outside ${MIN_MEASUREMENT_CM} to ${MAX_MEASUREMENT_CM} cm are refused.`,
      },
      {
        question: 'Can I correct a measurement after ordering?',
        answer:
          "Yes, until the project is In progress. Open the project and send the correction; the designer is told and sees what changed. Editing a saved set doesn't change an order that you have already placed.",
      },
      {
        question: 'Who can see my measurements?',
        answer:
          'A designer sees the measurements on the orders that you place with them, and never your other sets. They are not on your profile.',
      },
    ],
  },
  {
    title: 'Ordering and paying',
    entries: [
      {
        question: 'Can I choose the fabric or colour?',
        answer:
          'If the designer offers a choice, you pick it before you order, and any extra cost is added to the total. For anything else, chat with the designer first.',
      },
      {
        question: 'When will my piece be ready?',
        answer:
          "Each piece shows how many days it takes to make. Add the date that you need it by, and we warn you before you pay if it won't be ready in time. Allow extra days for delivery. The designer can set a new due date when confirming, and the project shows it.",
      },
      {
        question: 'How do I pay?',
        answer:
          "By card, in full, when you order. Prices are in the store's currency and include delivery within its delivery area. Toile doesn't keep your card number.",
      },
      {
        question: 'What does "Confirming payment" mean?',
        answer:
          'We are still waiting for the result of your payment, so there is no need to pay again. It stays at the top of Projects and becomes an order once approved. If it is declined, you can order again with another card.',
      },
      {
        question: 'Can I cancel and get a refund?',
        answer: `You can cancel until the designer confirms. After that, ask the designer, who can cancel until work starts. An order that isn't confirmed within ${CONFIRMATION_PERIOD_DAYS} days is cancelled for you. The whole amount is refunded to the card that you paid with.`,
      },
    ],
  },
  {
    title: 'After you order',
    entries: [
      {
        question: "What if it doesn't fit, is late or never arrives?",
        answer: `Open the project and report a problem, with photos if they help. You can do so once it is shipped or overdue, and until ${REPORT_PERIOD_DAYS} days after it was completed or due, whichever is later. The designer answers with what they will do, and isn't paid while the report is open.`,
      },
      {
        question: "What if the designer and I can't agree?",
        answer:
          'Either of you can pass the problem report to support, which opens a ticket. We look at what happened and can refund the order.',
      },
      {
        question: 'When should I confirm receipt?',
        answer:
          'Once you have tried the piece on and are happy with it. Confirming completes the project, closes any open problem report and releases the money to the designer.',
      },
      {
        question: 'How do I review a store?',
        answer:
          'You can write a review once a project with that store is completed. You have one review for each store, and can edit or delete it in My reviews.',
      },
    ],
  },
  {
    title: 'Selling',
    entries: [
      {
        question: 'How do I open a store?',
        answer:
          'Choose Switch to designer in your Account. One account does both, and you can switch back at any time. Pick your currency with care: it is fixed once you add a product.',
      },
      {
        question: 'What fee does Toile charge?',
        answer: `${PLATFORM_FEE_PERCENT}% of each completed order, taken from the designer's earnings. Opening a store and posting are free, and there is no fee on a cancelled order.`,
      },
      {
        question: 'How do I withdraw my earnings?',
        answer: `Choose Withdraw on your Dashboard. The smallest withdrawal is ${MINIMUM_WITHDRAWAL_MAJOR} in your store's currency, and you can have one in progress at a time. A rejected withdrawal returns to your balance.`,
      },
      {
        question: 'Why is my withdrawal still waiting?',
        answer: `An order's earnings can be paid once the customer confirms receipt, or ${REPORT_PERIOD_DAYS} days after it was completed or due, whichever is later. They are held while a problem report is open. Your withdrawal is sent as soon as those earnings cover it.`,
      },
    ],
  },
  {
    title: 'Safety and your account',
    entries: [
      {
        question: 'How do I report or block someone?',
        answer:
          "You can report a post, piece, store, review or message from its menu, and follow the report in My tickets. Blocking takes a person's posts and pieces out of your lists and stops messages, unless you have an open project together. Unblock them in Settings.",
      },
      {
        question: 'How do I delete my account?',
        answer:
          'Open Settings and choose Delete account. It lists what is erased and what is kept. Open projects, problem reports, payments, refunds and withdrawals have to be settled first, and a store balance withdrawn.',
      },
    ],
  },
];
