import { StyleSheet, View } from 'react-native';

import { TONES, useColors } from '../../theme';
import { Icon } from './Icon';

export function IconTile({ icon, tone = 'info', size = 44 }) {
  const colors = useColors();
  const { content, container } = TONES[tone];
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[container] }]}>
      <Icon name={icon} size={size / 2} color={content} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
