import {MAX_ADDRESS_COUNT, type User} from '@voltagora/domain';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {HeadlinePanel} from '../../../components/HeadlinePanel';
import {IconButton} from '../../../components/IconButton';
import {
  ListRow,
  RowGroup,
  type ListRowProps,
} from '../../../components/ListRow';
import {describeAddress} from '../../../components/order/deliveryText';
import {OfflineNote} from '../../../components/OfflineNote';
import {ScreenScrollView} from '../../../components/Screen';
import type {AccountTask} from './AccountOverlay';

interface AccountSectionsProps {
  user: User;
  onStartTask(task: AccountTask): void;
}

function RemovableRow({
  onRemove,
  ...rowProps
}: ListRowProps & {onRemove(): void}): ReactNode {
  return (
    <View style={styles.removableRow}>
      <ListRow
        {...rowProps}
        aria-label={`Edit ${rowProps.title}`}
        trailing={null}
        style={styles.rowContent}
      />
      <IconButton
        variant="plain"
        icon="trash-can-outline"
        label={`Remove ${rowProps.title}`}
        onPress={onRemove}
      />
    </View>
  );
}

function AddressGroup({
  user: {addresses},
  onStartTask,
}: AccountSectionsProps): ReactNode {
  const isFull = addresses.length >= MAX_ADDRESS_COUNT;
  return (
    <RowGroup label="Saved addresses">
      {addresses.map((address, index) => (
        <RemovableRow
          key={index}
          icon="map-marker-outline"
          title={describeAddress(address)}
          subtitle={address.region}
          onPress={() => onStartTask({type: 'editAddress', address})}
          onRemove={() => onStartTask({type: 'removeAddress', address})}
        />
      ))}
      <ListRow
        icon="plus"
        title="Add an address"
        subtitle={
          isFull
            ? `You can save up to ${MAX_ADDRESS_COUNT}. Remove one to add another.`
            : undefined
        }
        onPress={isFull ? undefined : () => onStartTask({type: 'editAddress'})}
      />
    </RowGroup>
  );
}

function InvoiceGroup({
  user: {invoiceDetails},
  onStartTask,
}: AccountSectionsProps): ReactNode {
  const editInvoice = (): void => onStartTask({type: 'editInvoice'});
  return (
    <RowGroup label="Invoice details">
      {invoiceDetails ? (
        <RemovableRow
          icon="domain"
          title={invoiceDetails.companyName}
          subtitle={`Tax ID ${invoiceDetails.taxId} · ${invoiceDetails.taxOffice}`}
          onPress={editInvoice}
          onRemove={() => onStartTask({type: 'removeInvoice'})}
        />
      ) : (
        <ListRow icon="plus" title="Add a company" onPress={editInvoice} />
      )}
    </RowGroup>
  );
}

export function AccountSections({
  user,
  onStartTask,
}: AccountSectionsProps): ReactNode {
  return (
    <ScreenScrollView>
      <OfflineNote message="You’re offline. Changes to your account need a connection." />
      <HeadlinePanel
        icon="account-circle-outline"
        title={user.name}
        message="Your Voltagora account"
      />
      <RowGroup label="Profile">
        <ListRow icon="email-outline" title="E-mail" subtitle={user.email} />
        <ListRow
          icon="card-account-details-outline"
          title="Name and phone"
          subtitle={user.phone}
          onPress={() => onStartTask({type: 'editContact'})}
        />
        <ListRow
          icon="lock-outline"
          title="Change password"
          onPress={() => onStartTask({type: 'changePassword'})}
        />
      </RowGroup>
      <AddressGroup user={user} onStartTask={onStartTask} />
      <InvoiceGroup user={user} onStartTask={onStartTask} />
      <RowGroup>
        <ListRow
          icon="logout"
          title="Sign out"
          onPress={() => onStartTask({type: 'signOut'})}
        />
        <ListRow
          icon="account-remove-outline"
          tone="danger"
          title="Delete account"
          onPress={() => onStartTask({type: 'deleteAccount'})}
        />
      </RowGroup>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  removableRow: {flexDirection: 'row', alignItems: 'center', paddingRight: 2},
  rowContent: {flex: 1, paddingRight: 0},
});
