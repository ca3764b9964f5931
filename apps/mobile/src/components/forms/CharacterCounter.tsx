import { countCharacters, formatNumber } from '@/utils/text';
import { Text } from '@/components/common';

interface CharacterCounterProps {
  text: string;
  maxLength: number;
}

export function CharacterCounter({ text, maxLength }: CharacterCounterProps) {
  const characterCount = countCharacters(text);

  return (
    <Text variant="caption" color={characterCount > maxLength ? 'errorText' : 'mutedText'}>
      {`${formatNumber(characterCount)} / ${formatNumber(maxLength)}`}
    </Text>
  );
}
