import type { LegalDocumentName } from '@toile/contract';

export const LEGAL_DOCUMENT_TITLES: Record<LegalDocumentName, string> = {
  terms: 'Terms of use',
  privacy: 'Privacy policy',
};
