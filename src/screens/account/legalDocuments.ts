export const LEGAL_DOCUMENTS = {
  privacy: { icon: 'lock-outline', tone: 'accent' },
  deviceNotice: { icon: 'shield-check-outline', tone: 'blue' },
  terms: { icon: 'file-document-outline', tone: 'indigo' },
} as const;

export type LegalDocumentName = keyof typeof LEGAL_DOCUMENTS;

/**
 * An ISO date, sent with each registration. Change it whenever the `terms` or
 * `privacy` text in the `legal` namespace changes.
 */
export const CONSENT_VERSION = '2027-01-10';
