import { DocumentScreen } from './DocumentScreen';
import { DocumentsScreen } from './DocumentsScreen';
import { MoveDocumentScreen } from './MoveDocumentScreen';

export const DOCUMENT_SCREENS = [
  { name: 'Documents', component: DocumentsScreen },
  { name: 'Document', component: DocumentScreen },
  { name: 'MoveDocument', component: MoveDocumentScreen, options: { title: 'Move to' } },
];
