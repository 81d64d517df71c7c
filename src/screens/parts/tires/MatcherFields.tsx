import {listEquivalentSizes} from '@roostline/core/tires/equivalentSizes';
import {TIRE_POSITIONS, TIRE_USES} from '@roostline/core/tires/tireModel';
import {TIRE_SIZE_MESSAGE, parseTireSize} from '@roostline/core/tires/tireSize';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ChoiceField} from '../../../components/forms/ChoiceField';
import {FieldError} from '../../../components/forms/FieldFrame';
import {TextField} from '../../../components/forms/TextField';
import {ToggleRow} from '../../../components/forms/ToggleRow';
import {Row} from '../../../components/layout/Row';
import {spacing} from '../../../theme';
import {POSITION_LABELS, USE_LABELS} from '../labels';
import {BikeSelector} from '../shop/BikeSelector';
import {TerrainPicker} from './TerrainPicker';
import type {MatcherForm} from './useMatcherForm';

const POSITION_OPTIONS = TIRE_POSITIONS.map(value => ({value, label: POSITION_LABELS[value]}));
const USE_OPTIONS: {value: MatcherForm['use']; label: string}[] = [
  ...TIRE_USES.map(value => ({value, label: USE_LABELS[value]})),
  {value: 'any', label: 'Any'},
];

export function MatcherFields({form}: {form: MatcherForm}): ReactElement {
  const {setValues} = form;
  const size = parseTireSize(form.sizeText);
  const equivalentSizes = size ? listEquivalentSizes(size) : [];
  return (
    <View style={styles.fields}>
      <BikeSelector caption="Tires for" bike={form.bike} onSelect={form.selectBike} />
      <Row gap="md" style={styles.sizeRow}>
        <ChoiceField
          label="Position"
          options={POSITION_OPTIONS}
          value={form.position}
          onChange={form.selectPosition}
          style={styles.position}
        />
        <TextField
          label="Size"
          placeholder="110/100-18"
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="done"
          maxLength={40}
          value={form.sizeText}
          onChangeText={sizeText => setValues({sizeText})}
          style={styles.size}
        />
      </Row>
      {!size && form.sizeText.trim() !== '' && <FieldError message={TIRE_SIZE_MESSAGE} />}
      <TerrainPicker value={form.terrain} onChange={terrain => setValues({terrain})} />
      <ChoiceField
        label="Use"
        options={USE_OPTIONS}
        value={form.use}
        onChange={use => setValues({use})}
      />
      {equivalentSizes.length > 0 && (
        <ToggleRow
          role="switch"
          label="Equivalent sizes"
          description={`Also show ${equivalentSizes.join(' and ')}`}
          value={form.includesEquivalents}
          onChange={includesEquivalents => setValues({includesEquivalents})}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: {gap: spacing.md},
  sizeRow: {alignItems: 'flex-start', flexWrap: 'wrap'},
  // Centres the chips on the taller text field beside them.
  position: {gap: 9},
  size: {flex: 1, minWidth: 140},
});
