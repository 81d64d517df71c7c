import {zodResolver} from '@hookform/resolvers/zod';
import {countryTextSchema, getCountryName} from '@roostline/core/orders/country';
import {type Address, addressSchema} from '@roostline/core/orders/order';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useSettings} from '../../../account/useSettings';
import {FormTextField} from '../../../components/forms/formFields';
import {FormScreen} from '../../../components/forms/FormScreen';
import type {TextFieldProps} from '../../../components/forms/TextField';
import {Columns} from '../../../components/layout/Columns';
import {useDevices} from '../../../device/devices';
import type {ScreenProps} from '../../../navigation/params';
import {useDeliveryAddress} from '../../../parts/hooks';
import {useAppDispatch} from '../../../store/hooks';
import {addressSaved} from '../../../store/slices/partsSlice';

const formSchema = addressSchema.extend({country: countryTextSchema});

const BLANK_FIELDS = {line1: '', line2: '', city: '', region: '', postalCode: '', phone: ''};

const FIELD_PROPS: Record<keyof Address, TextFieldProps> = {
  name: {label: 'Name', autoComplete: 'name'},
  line1: {label: 'Street and number', autoComplete: 'address-line1'},
  line2: {label: 'Apartment or unit (optional)', autoComplete: 'address-line2'},
  city: {label: 'Town or city', textContentType: 'addressCity'},
  region: {label: 'State or region (optional)', textContentType: 'addressState'},
  postalCode: {label: 'Postal code', autoComplete: 'postal-code', autoCapitalize: 'characters'},
  country: {label: 'Country', autoComplete: 'country'},
  phone: {label: 'Phone for the courier (optional)', autoComplete: 'tel', inputMode: 'tel'},
};

export function DeliveryAddressScreen({
  route,
  navigation,
}: ScreenProps<'DeliveryAddress'>): ReactElement {
  const dispatch = useAppDispatch();
  const {locale} = useDevices();
  const {displayName} = useSettings();
  const initialAddress = useDeliveryAddress() ?? {
    ...BLANK_FIELDS,
    name: displayName,
    country: locale.getCountry(),
  };
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {...initialAddress, country: getCountryName(initialAddress.country)},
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
          {renderField('postalCode')}
          {renderField('country')}
          {renderField('phone')}
        </>
      </Columns>
    </FormScreen>
  );
}
