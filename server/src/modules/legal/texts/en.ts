import {
  BOOKING_WINDOW_DAYS,
  EMAIL_CODE_LIFETIME_MINUTES,
  formatCompactMoney,
  HOLD_MINUTES,
  MAX_PRICE_CENTS,
  MAX_SLOTS_PER_CHECKOUT,
  MIN_PRICE_CENTS,
  REFUND_NOTICE_HOURS,
  REPORT_WINDOW_DAYS,
  RESPONSE_WINDOW_HOURS,
  REVIEW_WINDOW_DAYS,
  SERVICE_FEE_PERCENT,
  SESSION_LIFETIME_DAYS,
  type LegalDocument,
  type LegalTexts,
} from "@meumocho/contracts";

import type { Config } from "../../../config";

export function buildTerms(config: Config): LegalDocument {
  const minPrice = formatCompactMoney(MIN_PRICE_CENTS, "en");
  const maxPrice = formatCompactMoney(MAX_PRICE_CENTS, "en");
  const sections = [
    {
      heading: "What Meu Mocho is",
      paragraphs: [
        `Meu Mocho is operated by ${config.COMPANY_NAME}, CNPJ ${config.COMPANY_TAX_ID}, ${config.COMPANY_ADDRESS}. By creating an account you accept these terms and acknowledge the privacy notice.`,
        "We connect dentists with advertisers who rent out dental offices by the period. A booking is an agreement between the two of them. We do not own, inspect or run the offices, and we provide no dental care.",
      ],
    },
    {
      heading: "Your account",
      paragraphs: [
        "You must be 18 or older, give true details and keep your password, passkeys and e-mailed codes to yourself. To book, you must state your CRO number and its state. We do not check it with the council.",
        "You can delete your account at any time, unless you have a confirmed booking that has not ended. Requests that await an answer are then refunded in full.",
      ],
    },
    {
      heading: "Listing an office",
      paragraphs: [
        "The advertiser must be entitled to rent out the office, keep its licences and equipment in order, and describe it truthfully. Publishing requires a payout account that the payment provider has verified.",
        `The advertiser sets each period's price, from ${minPrice} to ${maxPrice}, and is responsible for the taxes on that income.`,
      ],
    },
    {
      heading: "Booking and payment",
      paragraphs: [
        `You can book up to ${MAX_SLOTS_PER_CHECKOUT} periods at a time, from tomorrow to ${BOOKING_WINDOW_DAYS} days ahead. All times are the office's local time. The dentist pays the price of the periods plus a service fee of ${SERVICE_FEE_PERCENT}%, and sees the total before paying.`,
        `The periods are held for ${HOLD_MINUTES.pix} minutes for Pix and ${HOLD_MINUTES.card} minutes for a card. A payment that arrives after the booking has expired is refunded in full. The payment provider sends the price of the periods to the advertiser, and the fee to us.`,
        `After payment, the advertiser has ${RESPONSE_WINDOW_HOURS} hours to accept, or until the first period starts if that is sooner. The full address and the contacts are shown once the booking is confirmed.`,
      ],
    },
    {
      heading: "Cancellations and refunds",
      paragraphs: [
        "The dentist is refunded in full if the advertiser declines, does not answer in time or cancels, and if the dentist cancels before the advertiser accepts.",
        `A dentist who cancels a confirmed booking more than ${REFUND_NOTICE_HOURS} hours before its first period is refunded the price of the periods, but not the service fee. With ${REFUND_NOTICE_HOURS} hours or less to go, there is no refund. In a series, each date is a separate booking.`,
        "The dentist can ask to reschedule a confirmed booking that has not started. If the advertiser accepts, the amounts stay the same and the refund deadline follows the new date. If it had already passed when the dentist asked, the booking remains non-refundable.",
        "Refunds return by the method used to pay. If the provider cannot make one, our support settles it with you. Nothing here limits your rights under the law.",
      ],
    },
    {
      heading: "Using an office",
      paragraphs: [
        "The dentist is responsible for their patients, records and professional conduct, follows the house rules shown at booking, and answers for any damage that they cause. Do not enter patient data in the app.",
      ],
    },
    {
      heading: "Content and reviews",
      paragraphs: [
        `You keep the rights to the texts, photos and videos that you publish, and allow us to show them in Meu Mocho. A dentist can review a completed booking once, within ${REVIEW_WINDOW_DAYS} days.`,
        "We do not tolerate false, abusive or unlawful content, or content that exposes a patient. You can report an office, a review or its reply, and block the author. We may hide a review or a reply, or suspend an office that breaks these terms.",
      ],
    },
    {
      heading: "Problems with a booking",
      paragraphs: [
        `Either party can report a problem in the app until ${REPORT_WINDOW_DAYS} days after the booking's last period, and is told the outcome. The advertiser can refund any part of their share. To settle a dispute, we may refund a booking in full or in part, from the advertiser's share first.`,
      ],
    },
    {
      heading: "Suspension",
      paragraphs: [
        "We may suspend an account for fraud, a false CRO, danger to others or another breach of these terms. It can then no longer sign in, its offices are hidden, and its open and future bookings, in both roles, are cancelled with a full refund to the dentist. Of a booking that has started, a suspended dentist gets back only the rent of its future periods. Refunds that the account is owed are still paid.",
        "While an account is suspended, its deletion must be requested from support.",
        `If we suspend only an office, its paid bookings stand, and their dentists can cancel them with a full refund. We tell you of a suspension. To learn why or to appeal, write to ${config.SUPPORT_EMAIL}.`,
      ],
    },
    {
      heading: "Changes, law and contact",
      paragraphs: [
        "The current version of these terms is always available in the app, with its date. A change does not affect bookings already made. Brazilian law applies, and the Portuguese text prevails over this translation.",
        `For help or a dispute about a booking, write to ${config.SUPPORT_EMAIL}.`,
      ],
    },
  ];
  return { title: "Terms of use", sections };
}

export function buildPrivacyNotice(config: Config): LegalDocument {
  const sections = [
    {
      heading: "Who is responsible for your data",
      paragraphs: [
        `${config.COMPANY_NAME}, CNPJ ${config.COMPANY_TAX_ID}, ${config.COMPANY_ADDRESS}, is the controller under Brazil's General Data Protection Law (LGPD, Law 13,709/2018). Our data protection officer is ${config.DATA_PROTECTION_OFFICER_NAME}, at ${config.SUPPORT_EMAIL}.`,
      ],
    },
    {
      heading: "What we collect, and why",
      paragraphs: [
        "To perform our contract with you: your name, e-mail, phone, CRO, optional CPF or CNPJ, settings, a hash of your password and the public keys of your passkeys; your offices with their addresses, photos and videos; your bookings, reviews, replies, trusted and blocked users, favourites and period alerts; and an identifier of your phone for notifications. Your fingerprint or face never leaves the phone.",
        "To perform that contract and meet legal duties: the amount, method and status of payments and refunds, and the identifier of your payout account. You give card and bank details to the payment provider directly, and we never receive them.",
        "In our legitimate interest in a safe, working service: reports and blocks; a record of our support's actions; crash reports, with your account's identifier and the app's version; and short-lived counts of requests by IP address.",
        "To comply with article 15 of Brazil's Marco Civil da Internet (Law 12.965/2014): access records, with the IP address, source port, date and time.",
        "With your permission: your location, to sort offices by distance. We neither store nor log it, and you can withdraw the permission in the phone's settings. We remove location data from uploaded photos and videos.",
      ],
    },
    {
      heading: "What other users see",
      paragraphs: [
        "A published office shows its description, media, prices, neighbourhood and an approximate position. Its full address and the advertiser's contact go only to a dentist with a confirmed or completed booking there.",
        "Anyone who has the link to a published office sees its cover photo, title, neighbourhood, city and lowest price, without an account.",
        "Once a booking is confirmed, the dentist's receipt and yearly statement carry the advertiser's name and, if given, CPF or CNPJ, for the dentist's tax records. The receipt also has the office's address. These stay if the booking is later cancelled.",
        "An advertiser sees the dentist's name and CRO on a paid request, and the contact once it is confirmed. Reviews and their replies are visible to other users. An advertiser can share their bookings' times and dentists' names through a calendar link.",
      ],
    },
    {
      heading: "Who else receives data",
      paragraphs: [
        "The payment provider receives your name, e-mail, phone, CPF or CNPJ and the amounts. Our hosting, e-mail and notification providers process data on our behalf. Google receives your IP address and the area shown when you open a map. Some of them may process data outside Brazil. Authorities receive data when the law requires it.",
        "We do not sell data, show advertising or track you across apps.",
      ],
    },
    {
      heading: "How long we keep it",
      paragraphs: [
        `We keep your data while your account exists. A session expires after ${SESSION_LIFETIME_DAYS} days without use, and an e-mailed code after ${EMAIL_CODE_LIFETIME_MINUTES} minutes.`,
        "Access records are kept confidential for 6 months, also after the account is deleted, or for longer if an authority requires it.",
        "Deleting your account erases your name, contacts, CRO, CPF or CNPJ, credentials, devices, favourites, period alerts, photos and videos, and the texts of your offices, reviews, replies and reports. Your offices leave the search.",
        "Booking and payment records, with the address of the booked office, and the stars that you gave are kept without your name, for the other party and for legal duties. If we still owe you a refund, we keep your e-mail until it is settled.",
      ],
    },
    {
      heading: "Your rights",
      paragraphs: [
        "In Profile you can correct your data, export a copy of it and delete your account. You can also delete the account on our website, without the app.",
        `To confirm what we process, learn with whom we share it, object to its use or exercise any other right under article 18 of the LGPD, write to ${config.SUPPORT_EMAIL}. You can also complain to the ANPD, Brazil's data protection authority.`,
      ],
    },
  ];
  return { title: "Privacy notice", sections };
}

export const DATA_CREDITS: LegalTexts["dataCredits"] = [
  {
    name: "IBGE",
    description: "Municipalities, and streets from the national address register (CNEFE).",
    url: "https://www.ibge.gov.br",
  },
  {
    name: "GeoNames",
    description: "Coordinates of city centres, under the CC BY 4.0 licence.",
    url: "https://www.geonames.org",
  },
];
