import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../../styles/tokens';
import { Icon } from './Icon';

export function Tile({ tone = 'accent', children }) {
  return <View style={[styles.tile, { backgroundColor: tones[tone].tint }]}>{children}</View>;
}

export function IconTile({ name, tone = 'accent' }) {
  return (
    <Tile tone={tone}>
      <Icon name={name} color={tones[tone].color} />
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 40,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.input,
  },
});
