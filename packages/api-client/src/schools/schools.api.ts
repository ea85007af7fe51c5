import { saveSchool } from '../auth/auth.api';
import type { LocalFile } from '../config';
import type { BrandingImageKind, SchoolResponse, UploadBrandingImageData } from '../generated';
import { sendFile, type FileRequest } from '../http/send-file';

export async function uploadBrandingImage(kind: BrandingImageKind, file: LocalFile): Promise<void> {
  const request: FileRequest<UploadBrandingImageData> = {
    method: 'PUT',
    url: '/api/v1/school/branding/{kind}',
    path: { kind },
  };
  await saveSchool(await sendFile<SchoolResponse>(request, file));
}
