import { StyleSheet, View } from 'react-native';

import { avatarColors } from '@/constants/colors';
import { radii } from '@/constants/layout';
import { getInitials } from '@/utils/text';
import { Text } from './Text';

const HASH_MODULUS = 997;

interface AvatarProps {
  name: string;
  size?: number;
}

function selectAvatarColors(name: string) {
  const hash = Array.from(name).reduce(
    (sum, character) => (sum * 31 + character.charCodeAt(0)) % HASH_MODULUS,
    0,
  );
  return avatarColors[hash % avatarColors.length] ?? avatarColors[0];
}

export function Avatar({ name, size = 40 }: AvatarProps) {
  const { foreground, background } = selectAvatarColors(name);

  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: background }]}
    >
      <Text
        variant={size < 40 ? 'caption' : 'row'}
        weight="semibold"
        allowFontScaling={false}
        style={{ color: foreground }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
});
