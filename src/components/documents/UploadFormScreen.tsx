import type { ComponentProps } from 'react';
import type { FileUpload } from '../../hooks/useFileUpload';
import { FormScreen } from '../form/FormScreen';
import { UploadProgress } from './UploadProgress';

type UploadFormScreenProps = ComponentProps<typeof FormScreen> & { upload: FileUpload };

/** A FormScreen that shows the progress of `upload`. */
export function UploadFormScreen({ form, upload, ...props }: UploadFormScreenProps) {
  return (
    <FormScreen
      {...props}
      // Leaving cancels the upload, so the form counts as unsaved until the upload has finished.
      form={{ ...form, isSubmitting: form.isSubmitting && !upload.isUploading }}
      footer={upload.isUploading && <UploadProgress upload={upload} />}
    />
  );
}
