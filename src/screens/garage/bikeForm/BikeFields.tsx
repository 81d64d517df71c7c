import {BIKE_TYPE_LABELS} from '@roostline/core/garage/bikeName';
import {bikeSchema} from '@roostline/core/records/garage';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {ScrollView, StyleSheet} from 'react-native';
import {Chip} from '../../../components/Chip';
import {Deferred, useDeferredItems} from '../../../components/Deferred';
import {FieldRow} from '../../../components/forms/FieldRow';
import {FormChoiceField, FormTextField} from '../../../components/forms/formFields';
import {Columns} from '../../../components/layout/Columns';
import {Row} from '../../../components/layout/Row';
import {BikePhotoField} from './BikePhotoField';
import type {BikeForm} from './useBikeForm';

const COMMON_MAKES = [
  'KTM',
  'Honda',
  'Yamaha',
  'Husqvarna',
  'Kawasaki',
  'GasGas',
  'Beta',
  'Suzuki',
  'Sherco',
];
const FIRST_FRAME_MAKE_COUNT = 5;
const TYPE_OPTIONS = bikeSchema.shape.type.options.map(value => ({
  value,
  label: BIKE_TYPE_LABELS[value],
}));
const STROKE_OPTIONS = bikeSchema.shape.stroke.options.map(value => ({value, label: value}));
const STANDARD_VIN = /^[A-HJ-NPR-Z0-9]{17}$/i;

function MakeField({form}: {form: BikeForm}): ReactElement {
  const typedMake = useWatch({control: form.control, name: 'make'});
  const makes = useDeferredItems(COMMON_MAKES, FIRST_FRAME_MAKE_COUNT);
  return (
    <>
      <FormTextField
        control={form.control}
        name="make"
        label="Make"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.makes}>
        <Row role="radiogroup" aria-label="Common makes">
          {makes.map(make => (
            <Chip
              key={make}
              label={make}
              isSelected={make.toLowerCase() === typedMake.trim().toLowerCase()}
              onPress={() => form.setValue('make', make, {shouldDirty: true, shouldValidate: true})}
            />
          ))}
        </Row>
      </ScrollView>
    </>
  );
}

/**
 * Older and competition bikes have shorter frame numbers, so an unusual one gets a hint, not an
 * error.
 */
function VinField({control}: Pick<BikeForm, 'control'>): ReactElement {
  const vin = useWatch({control, name: 'vin'}).replace(/\s/g, '');
  const hint =
    vin === '' || STANDARD_VIN.test(vin)
      ? undefined
      : 'Most VINs have 17 characters, with no I, O or Q. A shorter frame number is fine.';
  return (
    <FormTextField
      control={control}
      name="vin"
      label="VIN (optional)"
      hint={hint}
      autoCapitalize="characters"
      autoCorrect={false}
    />
  );
}

export function BikeFields({form, isNew}: {form: BikeForm; isNew: boolean}): ReactElement {
  const {control} = form;
  const tireSizeProps = {
    control,
    keyboardType: 'numbers-and-punctuation',
    autoCorrect: false,
  } as const;
  return (
    <Columns>
      <>
        <BikePhotoField control={control} />
        <MakeField form={form} />
        <FieldRow>
          <FormTextField
            control={control}
            name="model"
            label="Model"
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <FormTextField control={control} name="year" label="Year" inputMode="numeric" />
        </FieldRow>
        <FormChoiceField control={control} name="type" label="Type" options={TYPE_OPTIONS} />
      </>
      <>
        <FieldRow>
          <FormTextField
            control={control}
            name="engineCc"
            label="Engine size"
            unit="cc"
            inputMode="numeric"
          />
          <FormChoiceField
            control={control}
            name="stroke"
            label="Stroke"
            options={STROKE_OPTIONS}
          />
        </FieldRow>
        <Deferred>
          <FormTextField
            control={control}
            name="startingHours"
            label="Starting hours"
            hint={
              isNew
                ? 'What the hour meter shows today.'
                : 'What the meter showed when you added the bike.'
            }
            unit="h"
            inputMode="decimal"
            selectTextOnFocus
          />
          <FieldRow>
            <FormTextField
              {...tireSizeProps}
              name="frontTireSize"
              label="Front tire size"
              hint="Such as 80/100-21"
            />
            <FormTextField
              {...tireSizeProps}
              name="rearTireSize"
              label="Rear tire size"
              hint="Such as 110/100-18"
            />
          </FieldRow>
          <FormTextField control={control} name="nickname" label="Nickname (optional)" />
          <VinField control={control} />
        </Deferred>
      </>
    </Columns>
  );
}

const styles = StyleSheet.create({makes: {flexGrow: 0}});
