import { type IconName, IconTile } from '@/components/common';
import type { Tone } from '@/constants/colors';

const FILE_KINDS: { typePattern: RegExp; icon: IconName; tone: Tone }[] = [
  { typePattern: /spreadsheet|excel|csv/, icon: 'grid-outline', tone: 'success' },
  { typePattern: /presentation|powerpoint/, icon: 'easel-outline', tone: 'warning' },
  { typePattern: /pdf/, icon: 'document-text-outline', tone: 'error' },
  { typePattern: /cloud-link/, icon: 'cloud-outline', tone: 'primary' },
  { typePattern: /^image/, icon: 'image-outline', tone: 'primary' },
  { typePattern: /^message/, icon: 'mail-outline', tone: 'primary' },
  { typePattern: /calendar|ics$/, icon: 'calendar-outline', tone: 'primary' },
];

export function FileTypeTile({ contentType }: { contentType: string }) {
  const kind = FILE_KINDS.find(({ typePattern }) => typePattern.test(contentType));
  return <IconTile icon={kind?.icon ?? 'document-outline'} tone={kind?.tone} />;
}
