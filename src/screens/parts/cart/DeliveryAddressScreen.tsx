import {zodResolver} from '@hookform/resolvers/zod';
import {type Address, addressSchema} from '@roostline/core/orders/order';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useSettings} from '../../../account/useSettings';
import {FieldRow} from '../../../components/forms/FieldRow';
import {FormTextField} from '../../../components/forms/formFields';
import {FormScreen} from '../../../components/forms/FormScreen';
import type {TextFieldProps} from '../../../components/forms/TextField';
import {Columns} from '../../../components/layout/Columns';
import {useDevices} from '../../../device/devices';
import type {ScreenProps} from '../../../navigation/params';
import {useDeliveryAddress} from '../../../parts/hooks';
import {useAppDispatch} from '../../../store/hooks';
import {addressSaved} from '../../../store/slices/partsSlice';

const BLANK_FIELDS = {line1: '', line2: '', city: '', region: '', postalCode: '', phone: ''};

const FIELD_PROPS: Record<keyof Address, TextFieldProps> = {
  name: {label: 'Name', autoComplete: 'name'},
  line1: {label: 'Street and number', autoComplete: 'address-line1'},
  line2: {label: 'Apartment or unit (optional)', autoComplete: 'address-line2'},
  city: {label: 'Town or city', textContentType: 'addressCity'},
  region: {label: 'State or region (optional)', textContentType: 'addressState'},
  postalCode: {label: 'Postal code', autoComplete: 'postal-code', autoCapitalize: 'characters'},
  country: {label: 'Country code', placeholder: 'US', autoCapitalize: 'characters'},
  phone: {label: 'Phone for the courier (optional)', autoComplete: 'tel', inputMode: 'tel'},
};

export function DeliveryAddressScreen({
  route,
  navigation,
}: ScreenProps<'DeliveryAddress'>): ReactElement {
  const dispatch = useAppDispatch();
  const {locale} = useDevices();
  const {displayName} = useSettings();
  const savedAddress = useDeliveryAddress();
  const form = useForm({
    resolver: zodResolver(addressSchema),
    defaultValues: savedAddress ?? {
      ...BLANK_FIELDS,
      name: displayName,
      country: locale.getCountry(),
    },
  });

  function renderField(name: keyof Address): ReactElement {
    return (
      <FormTextField
        control={form.control}
        name={name}
        autoCapitalize="words"
        autoCorrect={false}
        {...FIELD_PROPS[name]}
      />
    );
  }

  return (
    <FormScreen
      title="Delivery address"
      form={form}
      submitLabel="Use this address"
      onSave={address => {
        dispatch(addressSaved(address));
      }}
      onSaved={route.params.continuesToCheckout ? () => navigation.replace('Checkout') : undefined}>
      <Columns>
        <>
          {renderField('name')}
          {renderField('line1')}
          {renderField('line2')}
          {renderField('city')}
        </>
        <>
          {renderField('region')}
          <FieldRow>
            {renderField('postalCode')}
            {renderField('country')}
          </FieldRow>
          {renderField('phone')}
        </>
      </Columns>
    </FormScreen>
  );
}
