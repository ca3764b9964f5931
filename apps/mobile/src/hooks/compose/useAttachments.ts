import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { usePlatform } from '@/platform/PlatformContext';
import type { DraftAttachment } from '@/types/compose';
import { getAttachmentRefusal } from '@/utils/compose/draftValidation';

import type { UpdateContent } from './useDraftContent';

export function useAttachments(attachments: DraftAttachment[], updateContent: UpdateContent) {
  const { files } = usePlatform();
  const [refusal, setRefusal] = useState<string | null>(null);
  const [isAttaching, setIsAttaching] = useState(false);

  async function attachPickedFiles(): Promise<void> {
    const pickedFiles = await files.pick();
    const attachedFiles = [...attachments];
    setIsAttaching(true);
    for (const pickedFile of pickedFiles) {
      const fileRefusal = getAttachmentRefusal(pickedFile, attachedFiles);
      if (fileRefusal) {
        setRefusal(fileRefusal);
        continue;
      }
      const file = await files.persist(pickedFile);
      const { name, contentType, size } = file;
      const attachment: DraftAttachment = {
        id: randomUUID(),
        name,
        contentType,
        size,
        source: 'device',
        file,
      };
      attachedFiles.push(attachment);
      updateContent((content) => ({ attachments: [...content.attachments, attachment] }));
    }
  }

  return {
    refusal,
    isAttaching,
    async attachFiles(): Promise<void> {
      setRefusal(null);
      try {
        await attachPickedFiles();
      } catch {
        setRefusal('That file couldn’t be attached. Check this phone’s free storage.');
      } finally {
        setIsAttaching(false);
      }
    },
    removeAttachment(attachment: DraftAttachment): void {
      setRefusal(null);
      updateContent((content) => ({
        attachments: content.attachments.filter(({ id }) => id !== attachment.id),
        excludedAttachmentIds:
          attachment.source === 'original'
            ? [...content.excludedAttachmentIds, attachment.id]
            : content.excludedAttachmentIds,
      }));
      if (attachment.source === 'device') void Promise.allSettled([files.remove(attachment.file)]);
    },
  };
}
