export { asFormData } from './bytes';
export { pickDocument, pickPhoto, type PhotoSource, type PickedFile } from './picking';
export { attachmentProblem, UPLOAD_MS, uploadTo } from './upload';
export { useAttachment } from './viewing';
