export { AttachmentField } from './AttachmentBox';
export { AttachmentView } from './AttachmentView';
export { HeldAttachmentBox } from './HeldAttachmentBox';
export { ProgressBar } from './ProgressBar';
