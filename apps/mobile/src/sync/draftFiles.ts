import type { FileService } from '@/platform/types';
import type { DraftAttachment } from '@/types/compose';

/** A file that cannot be removed only takes space until the user signs out. */
export async function removeAttachmentFiles(
  files: FileService,
  attachments: DraftAttachment[],
): Promise<void> {
  await Promise.allSettled(
    attachments.flatMap((attachment) =>
      attachment.source === 'device' ? [files.remove(attachment.file)] : [],
    ),
  );
}
