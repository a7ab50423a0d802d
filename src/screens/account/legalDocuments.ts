export type LegalDocumentName = 'terms' | 'privacy' | 'deviceNotice';

/**
 * Sent with each registration. Change it whenever the `terms` or `privacy`
 * text in the `legal` namespace changes.
 */
export const CONSENT_VERSION = '2027-01';
