import { StoredDocument } from './StoredDocument';

export const documentScreens = { Document: StoredDocument };
