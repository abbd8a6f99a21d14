import type {ReactNode} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {RetailerLoader} from '../../components/retailer/RetailerLoader';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import type {ScreenProps} from '../../navigation/routes';
import {ContactOptions} from './components/ContactOptions';

export function ContactScreen({navigation}: ScreenProps<'Contact'>): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Contact" />
      <RetailerLoader>
        {({contact, seller}) =>
          contact ? (
            <ContactOptions contact={contact} seller={seller} />
          ) : (
            <EmptyState
              icon="headset"
              title="No contact details yet"
              message="They’ll appear here soon. Until then, our tips may answer your question."
              action={{
                label: 'Read the tips',
                onPress: () => navigation.navigate('Info'),
              }}
            />
          )
        }
      </RetailerLoader>
    </Screen>
  );
}
