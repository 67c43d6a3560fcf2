export { asFormData } from './bytes';
export { pickDocument, pickPhoto, type PhotoSource, type PickedFile } from './picking';
export { attachmentProblem, uploadTo } from './upload';
export { useAttachment } from './viewing';
