import {TERRAINS, type Terrain} from '@roostline/core/tires/tireModel';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {FieldFrame} from '../../../components/forms/FieldFrame';
import {Row} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {colors, radii, sizes, spacing} from '../../../theme';
import {TreadArt} from '../art/TreadArt';
import {TERRAIN_LABELS} from '../labels';

interface TerrainPickerProps {
  value: Terrain;
  onChange: (terrain: Terrain) => void;
}

export function TerrainPicker({value, onChange}: TerrainPickerProps): ReactElement {
  return (
    <FieldFrame label="Terrain">
      <Row role="radiogroup" aria-label="Terrain" gap="xs" isWrapping>
        {TERRAINS.map(terrain => (
          <Touchable
            key={terrain}
            role="radio"
            aria-checked={terrain === value}
            onPress={() => onChange(terrain)}
            style={[styles.tile, terrain === value && styles.selectedTile]}>
            <TreadArt terrain={terrain} size={44} />
            <Text
              variant="captionStrong"
              align="center"
              color={terrain === value ? 'onAccent' : 'text'}
              style={[styles.label, terrain === value && styles.selectedLabel]}>
              {TERRAIN_LABELS[terrain]}
            </Text>
          </Touchable>
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: sizes.target,
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.small,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.inset,
  },
  selectedTile: {borderColor: colors.accent},
  label: {alignSelf: 'stretch', paddingHorizontal: spacing.xs, paddingVertical: 3},
  selectedLabel: {backgroundColor: colors.accent},
});
