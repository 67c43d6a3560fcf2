export { forgetHandedFiles, handOverFile, type Download } from './handOverFile';
export { copyText, shareLink } from './links';
export { toast } from './toast';
