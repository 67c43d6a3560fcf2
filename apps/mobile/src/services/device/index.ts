export { forgetHandedFiles, handOverFile } from './handOverFile';
export { copyText, shareLink } from './links';
export { toast } from './toast';
