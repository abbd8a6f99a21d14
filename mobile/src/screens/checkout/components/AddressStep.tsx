import type {Address} from '@voltagora/domain';
import {useRef, useState, type ReactNode} from 'react';
import {useFormContext} from 'react-hook-form';
import {AddressFields} from '../../../components/form/AddressFields';
import {FormField} from '../../../components/form/FormField';
import {RadioRow, RowGroup} from '../../../components/ListRow';
import {describeAddress} from '../../../components/order/deliveryText';
import {SectionHeader} from '../../../components/SectionHeader';
import {
  EMPTY_ADDRESS,
  isSameAddress,
} from '../../../features/account/addresses';
import type {CheckoutDraft} from '../../../features/checkout/checkoutForm';

export function AddressStep({
  savedAddresses,
}: {
  savedAddresses: Address[];
}): ReactNode {
  const form = useFormContext<CheckoutDraft>();
  // Not updated by typing, so the fields stay open when the text comes to match a saved address.
  const [chosenAddress, setChosenAddress] = useState(() => ({
    ...form.getValues('address'),
  }));
  const selectedAddress = savedAddresses.find(saved =>
    isSameAddress(saved, chosenAddress),
  );
  const typedAddressRef = useRef(EMPTY_ADDRESS);

  function selectAddress(savedAddress?: Address): void {
    if (!selectedAddress) {
      typedAddressRef.current = {...form.getValues('address')};
    }
    form.setValue('address', {...(savedAddress ?? typedAddressRef.current)});
    form.clearErrors('address');
    setChosenAddress(savedAddress ?? EMPTY_ADDRESS);
  }

  return (
    <>
      <SectionHeader title="Delivery address" />
      {savedAddresses.length > 0 && (
        <RowGroup role="radiogroup">
          {savedAddresses.map((address, index) => (
            <RadioRow
              key={index}
              icon="map-marker-outline"
              title={describeAddress(address)}
              subtitle={address.region}
              isSelected={address === selectedAddress}
              onPress={() => selectAddress(address)}
            />
          ))}
          <RadioRow
            icon="map-marker-plus-outline"
            title="Another address"
            isSelected={!selectedAddress}
            onPress={() => selectAddress()}
          />
        </RowGroup>
      )}
      {!selectedAddress && <AddressFields />}
      <SectionHeader title="Who receives it" />
      <FormField
        form={form}
        name="recipient.name"
        type="name"
        nextName="recipient.phone"
      />
      <FormField form={form} name="recipient.phone" type="phone" />
    </>
  );
}
