import { services } from '../../state/services';
import { type PrintedPage, pageHtml } from './page';

/** File systems count bytes, and a name in another script takes several a letter. */
const FILE_NAME_LENGTH = 60;

/** Rejects when the file cannot be made. */
export const sharePage = (page: PrintedPage, name: string, language: string) =>
  services().files.share({
    name: `${name.slice(0, FILE_NAME_LENGTH).trim()}.html`,
    mimeType: 'text/html',
    text: pageHtml(page, language),
  });
