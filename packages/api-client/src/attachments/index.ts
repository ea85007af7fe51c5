export * from './attachment';
export * from './signed-urls';
export { cancelUpload, uploadAttachment, useUploadState, type UploadState } from './uploads';
